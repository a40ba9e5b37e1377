import { formatOffset, parseOffset } from '../wheels';

it.each([
  ['+22', 22],
  ['ET35', 35],
  ['et -10', -10],
  ['−10', -10],
  ['１５ mm', 15],
  ['0', 0],
  ['', null],
  ['350', null],
  ['22.5', null],
  ['+-5', null],
])('parses the offset %j as %s', (text, expected) => {
  expect(parseOffset(text)).toBe(expected);
});

it('parses every offset that it formats', () => {
  const offsets = Array.from({ length: 301 }, (_, index) => index - 150);

  expect(offsets.map(formatOffset).map(parseOffset)).toEqual(offsets);
});

import { formatAge } from '../dates';
import { formatMoney } from '../money';
import { formatCount, getInitials } from '../text';

it.each([
  [145_000, 'USD', '$1,450'],
  [125_050, 'EUR', '€1,250.50'],
  [85_000, 'JPY', '¥85,000'],
])('formats %d minor units of %s as %s', (minorUnits, currency, expected) => {
  expect(formatMoney(minorUnits, currency)).toBe(expected);
});

it.each([
  ['2027-03-10T12:00:30Z', 'Just now'],
  ['2027-03-10T11:55:00Z', '5 min ago'],
  ['2027-03-10T09:00:00Z', '3 h ago'],
  ['2027-03-08T11:00:00Z', '2 d ago'],
  ['2027-01-15T12:00:00Z', 'Jan 15'],
  ['2026-06-15T12:00:00Z', 'Jun 15, 2026'],
])('formats the age of %s as %s', (timestamp, expected) => {
  expect(formatAge(timestamp, Date.parse('2027-03-10T12:00:00Z'))).toBe(
    expected,
  );
});

it.each([
  [0, '0 views'],
  [1, '1 view'],
  [1204, '1,204 views'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatCount(count, 'view')).toBe(expected);
});

it.each([
  ['Kai M.', 'KM'],
  ['south bay wheel co.', 'SB'],
  ['🚗 Garage', '🚗G'],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

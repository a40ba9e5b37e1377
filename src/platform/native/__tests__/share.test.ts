import Share from 'react-native-share';

import { shareLink } from '../share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const LINK = { title: 'Hardtop', url: 'https://boltyard.example/1' };
const open = jest.mocked(Share).open;

it('passes the link, with the title as the subject', async () => {
  await shareLink(LINK);

  expect(open).toHaveBeenCalledWith(
    expect.objectContaining({ url: LINK.url, subject: 'Hardtop' }),
  );
});

it('resolves when the user cancels', async () => {
  open.mockImplementation(({ failOnCancel = true }) =>
    failOnCancel
      ? Promise.reject(new Error('User did not share'))
      : Promise.resolve({ success: false, message: '' }),
  );

  await expect(shareLink(LINK)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  open.mockRejectedValue(new Error('not_available'));

  await expect(shareLink(LINK)).rejects.toThrow('not_available');
});

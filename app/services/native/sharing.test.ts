import Share from 'react-native-share';

import { sharing } from './sharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { fileName: 'orders.csv', mimeType: 'text/csv', text: '\ufeffبادام' };

it('encodes a file as UTF-8, with its byte order mark', async () => {
  await sharing.shareFile(FILE);

  const expectedUrl = `data:text/csv;base64,${Buffer.from(FILE.text).toString('base64')}`;
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ urls: [expectedUrl] }));
});

it.each([
  ['text', () => sharing.shareText('Receipt')],
  ['a file', () => sharing.shareFile(FILE)],
])('does not treat cancelling as an error when sharing %s', async (_name, shareContent) => {
  await shareContent();

  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

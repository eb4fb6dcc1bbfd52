import {Platform} from 'react-native';
import Share from 'react-native-share';

import {shareSheet} from 'services/shareSheet';

jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn()},
}));

const FILE = {path: '/cache/Flat #4.pdf', mimeType: 'application/pdf'};
const MAIL_ACTIVITY = 'com.apple.UIKit.activity.Mail';
const DISMISSAL = {success: false, dismissedAction: true};

const RESULT_CASES = Platform.select({
  ios: [
    [{success: true, message: MAIL_ACTIVITY}, 'completed'],
    [{...DISMISSAL, message: ''}, 'cancelled'],
    [{...DISMISSAL, message: MAIL_ACTIVITY}, 'cancelled'],
  ],
  android: [
    [{success: true}, 'completed'],
    [{...DISMISSAL, message: 'CANCELED'}, 'unknown'],
  ],
});

test.each(RESULT_CASES)('reads %j as %s', async (result, expectedOutcome) => {
  Share.open.mockResolvedValue(result);

  expect(await shareSheet.shareFile(FILE)).toBe(expectedOutcome);
});

test('shares an encoded file URI without failing on cancel', async () => {
  Share.open.mockResolvedValue({success: true});
  await shareSheet.shareFile(FILE);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Flat%20%234.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('rejects when the share fails', async () => {
  const error = {
    code: Platform.select({ios: 'error', android: 'EUNSPECIFIED'}),
  };
  Share.open.mockRejectedValue(error);

  await expect(shareSheet.shareFile(FILE)).rejects.toBe(error);
});

import { Base64 } from 'js-base64';
import Share from 'react-native-share';

import type { SharingService } from '../types';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareFile({ fileName, mimeType, text }) {
    await Share.open({
      // With the singular `url` and `filename`, Android would append a second file extension.
      urls: [`data:${mimeType};base64,${Base64.encode(text)}`],
      filenames: [fileName],
      type: mimeType,
      // The library's file provider does not cover Android's external cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};

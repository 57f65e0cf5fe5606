import Share from 'react-native-share';

import type { SharingService } from '../types';

export const sharing: SharingService = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};

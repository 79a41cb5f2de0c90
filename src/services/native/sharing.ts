import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Clipboard, Sharing, ViewSnapshot } from '../sharing';

export const sharing: Sharing = {
  // expo-sharing accepts only files.
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export const viewSnapshot: ViewSnapshot = {
  async captureView(view) {
    const location = await captureRef(view, { format: 'png' });
    // iOS returns a path without a scheme.
    return location.startsWith('/') ? `file://${location}` : location;
  },
};

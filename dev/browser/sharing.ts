import { clipboard } from '@/services/native/sharing';
import type { Sharing } from '@/services/sharing';

/** Text goes to the clipboard and a file is downloaded. */
export const sharing: Sharing = {
  shareText: clipboard.copyText,
  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = decodeURIComponent(link.hash.slice(1)) || 'daytile';
    link.click();
  },
};

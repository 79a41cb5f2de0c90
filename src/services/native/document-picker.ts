import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '../files';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // No type filter: Android's providers report CSV under several unrelated MIME types.
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, byteCount: asset.size ?? null } : null;
  },
};

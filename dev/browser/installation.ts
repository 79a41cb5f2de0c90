import type { Installation } from '@/services/device-state';
import { cryptography } from '@/services/native/cryptography';

const STORAGE_KEY = 'dev.installation-id';

export const installation: Installation = {
  async getId() {
    const id = localStorage.getItem(STORAGE_KEY) ?? cryptography.createUuid();
    localStorage.setItem(STORAGE_KEY, id);
    return id;
  },
};

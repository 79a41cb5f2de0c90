import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';

import type { Cryptography } from '../cryptography';

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  createRandomHex: (byteCount) =>
    Array.from(getRandomValues(new Uint8Array(byteCount)), (byte) =>
      byte.toString(16).padStart(2, '0'),
    ).join(''),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};

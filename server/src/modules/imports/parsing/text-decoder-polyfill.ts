import { TextDecoder } from '@exodus/bytes/encoding.js';

// jschardet validates with the global TextDecoder. Node's rejects the syllables that CP949 adds to
// EUC-KR, so a single 샾 or 햏 would rule out Korean for a whole file.
Object.assign(globalThis, { TextDecoder });

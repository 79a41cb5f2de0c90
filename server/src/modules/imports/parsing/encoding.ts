import './text-decoder-polyfill';
import { isAscii } from 'node:buffer';
import { MAX_IMPORT_BYTES } from '@daytile/domain/limits';
import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { chardet } from 'jschardet';
import { ApiError } from '../../../http/api-error';
import { truncateText } from '../text';

/** WHATWG names, in which `euc-kr` includes CP949. A short text can be valid in all three. */
export const SELECTABLE_ENCODINGS = ['utf-8', 'euc-kr', 'windows-1252'] as const;

export type SelectableEncoding = (typeof SELECTABLE_ENCODINGS)[number];

type Encoding = SelectableEncoding | 'utf-16le';

export interface EncodingChoices {
  value: SelectableEncoding;
  /** Each encoding, with the file's first non-ASCII cell as it reads in that encoding. */
  choices: { value: SelectableEncoding; reading: string }[];
}

/** What apps and Korean or Western Excel write; more candidates would misread short files. */
const ENCODINGS_BY_DETECTOR_NAME = new Map<string, Encoding>([
  ['ascii', 'utf-8'],
  ['utf-8', 'utf-8'],
  ['utf-8-sig', 'utf-8'],
  ['utf-16', 'utf-16le'],
  ['utf-16-le', 'utf-16le'],
  // Without a byte order mark, jschardet swaps the byte orders of text that is mostly digits.
  ['utf-16-be', 'utf-16le'],
  ['cp949', 'euc-kr'],
  ['cp1252', 'windows-1252'],
]);

const NON_ASCII_CELL = /[^\t\n\r",;|]*[\x80-\xff][^\t\n\r",;|]*/;
const MAX_READING_LENGTH = 30;
const SAMPLE_PREFIX_BYTES = 12;
const SAMPLE_SUFFIX_BYTES = 4 * MAX_READING_LENGTH;

export function detectEncoding(bytes: Buffer): Encoding {
  const includeEncodings = [...ENCODINGS_BY_DETECTOR_NAME.keys()];
  const options = { includeEncodings, compatNames: false, maxBytes: MAX_IMPORT_BYTES };
  const encoding = ENCODINGS_BY_DETECTOR_NAME.get(chardet.detect(bytes, options).encoding ?? '');
  if (encoding) return encoding;
  throw new ApiError(415, 'import_encoding', `encoding is none of ${includeEncodings.join(', ')}`);
}

/** A byte order mark takes precedence over `encoding`, and is removed. */
export function decodeText(bytes: Buffer, encoding: Encoding): string {
  return legacyHookDecode(bytes, encoding);
}

function getFirstNonAsciiCell(bytes: Buffer): Buffer {
  const index = bytes.findIndex((byte) => byte > 0x7f);
  const text = bytes.toString('latin1', index - SAMPLE_PREFIX_BYTES, index + SAMPLE_SUFFIX_BYTES);
  return Buffer.from(NON_ASCII_CELL.exec(text)?.[0] ?? '', 'latin1');
}

/** Null when the bytes allow one reading only: ASCII, UTF-16 or a byte order mark. */
export function listEncodingChoices(bytes: Buffer, encoding: Encoding): EncodingChoices | null {
  if (encoding === 'utf-16le' || isAscii(bytes) || getBOMEncoding(bytes)) return null;
  const cell = getFirstNonAsciiCell(bytes);
  return {
    value: encoding,
    choices: SELECTABLE_ENCODINGS.map((value) => ({
      value,
      reading: truncateText(decodeText(cell, value).trim(), MAX_READING_LENGTH),
    })),
  };
}

import type { CurrencyCode } from './currencies';
import { getMediaId, getMediaKeys, type MediaType } from './media-keys';

type PackedMedia = [
  id: string,
  type: MediaType,
  width: number,
  height: number,
  durationSec: number | null,
  fingerprint: string | null,
  isUploaded: boolean,
];

/**
 * An expense without field names and ledger id, which halves its JSON. Devices download and store
 * it, so a position never changes its meaning; a new field goes at the end.
 */
export type PackedExpense = [
  id: string,
  authorId: string,
  /** Null when the author paid. */
  payerId: string | null,
  categoryId: string,
  amount: string,
  currency: CurrencyCode,
  fxRate: string | null,
  amountInLedgerCurrency: string | null,
  date: string,
  note: string | null,
  isFixed: boolean,
  media: PackedMedia | null,
  lat: number | null,
  lng: number | null,
  placeLabel: string | null,
  recurringId: string | null,
  createdAt: string,
  updatedAt: string,
];

interface Media {
  key: string;
  thumbKey: string;
  type: MediaType;
  width: number;
  height: number;
  durationSec: number | null;
  fingerprint: string | null;
  uploadState: 'local' | 'uploading' | 'uploaded' | 'failed';
}

/** The API's `Expense`. */
export interface UnpackedExpense {
  id: string;
  ledgerId: string;
  authorId: string;
  payerId: string;
  categoryId: string;
  amount: string;
  currency: CurrencyCode;
  fxRate: string | null;
  amountInLedgerCurrency: string | null;
  date: string;
  note: string | null;
  isFixed: boolean;
  media: Media | null;
  lat: number | null;
  lng: number | null;
  placeLabel: string | null;
  recurringId: string | null;
  createdAt: string;
  updatedAt: string;
}

function packMedia(media: Media): PackedMedia {
  const { key, type, width, height, durationSec, fingerprint, uploadState } = media;
  const isUploaded = uploadState === 'uploaded';
  return [getMediaId(key), type, width, height, durationSec, fingerprint, isUploaded];
}

function unpackMedia(media: PackedMedia): Media {
  const [id, type, width, height, durationSec, fingerprint, isUploaded] = media;
  const { key, thumbKey } = getMediaKeys(id, type);
  const uploadState = isUploaded ? 'uploaded' : 'uploading';
  return { key, thumbKey, type, width, height, durationSec, fingerprint, uploadState };
}

export function packExpense(expense: UnpackedExpense): PackedExpense {
  return [
    expense.id,
    expense.authorId,
    expense.payerId === expense.authorId ? null : expense.payerId,
    expense.categoryId,
    expense.amount,
    expense.currency,
    expense.fxRate,
    expense.amountInLedgerCurrency,
    expense.date,
    expense.note,
    expense.isFixed,
    expense.media && packMedia(expense.media),
    expense.lat,
    expense.lng,
    expense.placeLabel,
    expense.recurringId,
    expense.createdAt,
    expense.updatedAt,
  ];
}

/** Reads by index, because array destructuring runs an iterator, which is slow without a JIT. */
export function unpackExpense(ledgerId: string, packed: PackedExpense): UnpackedExpense {
  return {
    id: packed[0],
    ledgerId,
    authorId: packed[1],
    payerId: packed[2] ?? packed[1],
    categoryId: packed[3],
    amount: packed[4],
    currency: packed[5],
    fxRate: packed[6],
    amountInLedgerCurrency: packed[7],
    date: packed[8],
    note: packed[9],
    isFixed: packed[10],
    media: packed[11] && unpackMedia(packed[11]),
    lat: packed[12],
    lng: packed[13],
    placeLabel: packed[14],
    recurringId: packed[15],
    createdAt: packed[16],
    updatedAt: packed[17],
  };
}

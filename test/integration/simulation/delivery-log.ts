import type { ExpenseBatchItem } from '@/api/types';

/** The fields that the server stores as sent, which lets the log predict them. */
const PREDICTED_FIELDS = ['ledgerId', 'amount', 'currency', 'date', 'note', 'name', 'expenseId'];

type Fields = Record<string, unknown>;

/** One mutation of a request, with the server's answer. */
interface Delivery {
  idempotencyKey: string;
  /** The row's id, or the request's path for a budget and a day cover. */
  rowKey: string;
  /** Null for a deletion. */
  fields: Fields | null;
  isCreation: boolean;
  isAccepted: boolean;
}

export interface WriteRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body: string | undefined;
}

function parseBatch(body: string, responseText: string): Delivery[] {
  const { mutations } = JSON.parse(body) as { mutations: ExpenseBatchItem[] };
  const { outcomes } = JSON.parse(responseText) as { outcomes: { status: number }[] };
  return mutations.map((item, index) => ({
    idempotencyKey: item.idempotencyKey ?? '',
    rowKey: item.type === 'create' ? item.expense.id : item.id,
    fields: item.type === 'create' ? item.expense : item.type === 'update' ? item.changes : null,
    isCreation: item.type === 'create',
    isAccepted: (outcomes[index]?.status ?? 500) < 300,
  }));
}

function parseSingleWrite(
  { url, method, headers, body }: WriteRequest,
  status: number,
): Delivery[] {
  const { pathname } = new URL(url);
  if (/\/(generate|category-order)$/.test(pathname)) return [];
  const fields = body === undefined ? null : (JSON.parse(body) as Fields);
  const rowKeys: Record<string, unknown> = { POST: fields?.id, PUT: pathname };
  return [
    {
      idempotencyKey: headers['idempotency-key'] ?? '',
      rowKey: String(rowKeys[method] ?? pathname.split('/').at(-1)),
      fields,
      isCreation: method === 'POST',
      isAccepted: status < 300,
    },
  ];
}

/**
 * What reached the server, observed on the wire. It applies each accepted mutation once, at its
 * first delivery, which is the state that the server must end in.
 */
export class DeliveryLog {
  /** By `rowKey`; null for a deleted row. */
  readonly expectedRows = new Map<string, Fields | null>();
  /** Every delivered field value, and the id of every delivered deletion with the prefix `delete:`. */
  readonly deliveredMarkers = new Set<unknown>();
  readonly refusedCreationIds = new Set<string>();
  readonly requests: WriteRequest[] = [];
  /** The app sends only valid requests, and the server must not fail on any. */
  readonly unexpectedResponses: string[] = [];
  private readonly appliedKeys = new Set<string>();

  record(request: WriteRequest, status: number, responseText: string): void {
    if (status === 401) return;
    const isBatch = request.url.endsWith('/expenses/batch');
    if (status >= 500 || status === 400 || (isBatch && status !== 200)) {
      this.unexpectedResponses.push(`${request.method} ${request.url}: ${responseText}`);
      return;
    }
    this.requests.push(request);
    const deliveries = isBatch
      ? parseBatch(request.body ?? '', responseText)
      : parseSingleWrite(request, status);
    deliveries.forEach((delivery) => this.apply(delivery));
  }

  private apply({ idempotencyKey, rowKey, fields, isCreation, isAccepted }: Delivery): void {
    (fields ? Object.values(fields) : [`delete:${rowKey}`]).forEach((value) =>
      this.deliveredMarkers.add(value),
    );
    if (isCreation && !isAccepted) this.refusedCreationIds.add(rowKey);
    if (!isAccepted || this.appliedKeys.has(idempotencyKey)) return;
    this.appliedKeys.add(idempotencyKey);
    const predictedEntries = Object.entries(fields ?? {}).filter(([name]) =>
      PREDICTED_FIELDS.includes(name),
    );
    this.expectedRows.set(
      rowKey,
      fields && { ...this.expectedRows.get(rowKey), ...Object.fromEntries(predictedEntries) },
    );
  }
}

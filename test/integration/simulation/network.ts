import { randomUUID } from 'node:crypto';

import { Mutex } from 'async-mutex';

import { DeliveryLog, type WriteRequest } from './delivery-log';
import type { NetworkFault } from './history';

/** Small enough for most pulls to span several pages. */
const PAGE_ROW_COUNT = 4;

function replaceIdempotencyKeys({ headers, body, ...request }: WriteRequest): WriteRequest {
  return {
    ...request,
    headers: { ...headers, 'idempotency-key': randomUUID() },
    body: body?.replace(/"idempotencyKey":"[^"]+"/g, () => `"idempotencyKey":"${randomUUID()}"`),
  };
}

/** The path between the devices and the real server. */
export class SimulatedNetwork {
  readonly log = new DeliveryLog();
  /** One per coming request. */
  faults: (NetworkFault | null)[] = [];
  /** Writes pass one at a time, so that the log's order is the server's. Reads overlap with them. */
  private readonly writeMutex = new Mutex();

  /** Without idempotency every delivery looks new to the server, which the checks must notice. */
  constructor(private readonly hasIdempotency: boolean) {}

  deliverWrite(request: WriteRequest): Promise<Response> {
    return this.writeMutex.runExclusive(async () => {
      const response = await fetch(
        request.url,
        this.hasIdempotency ? request : replaceIdempotencyKeys(request),
      );
      this.log.record(request, response.status, await response.clone().text());
      return response;
    });
  }

  readonly fetch: typeof fetch = async (input, init = {}) => {
    const fault = this.faults.shift();
    if (fault === 'lost-request') throw new TypeError('the request was lost');
    if (fault === 'error-before-server') return new Response(null, { status: 503 });
    if (fault === 'duplicate') await (await this.deliver(String(input), init)).text();
    const response = await this.deliver(String(input), init);
    if (fault !== 'lost-response' && fault !== 'error-after-server') return response;
    await response.text();
    if (fault === 'lost-response') throw new TypeError('the response was lost');
    return new Response(null, { status: 502 });
  };

  private deliver(url: string, init: RequestInit): Promise<Response> {
    const headers = Object.fromEntries(new Headers(init.headers).entries());
    if (url.endsWith('/expenses/batch') || 'idempotency-key' in headers) {
      return this.deliverWrite({
        url,
        headers,
        method: init.method ?? '',
        body: init.body?.toString(),
      });
    }
    return fetch(url.includes('cursor=') ? `${url}&limit=${PAGE_ROW_COUNT}` : url, init);
  }
}

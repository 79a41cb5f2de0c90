import type { Page } from '@playwright/test';

/** A Korean Excel file whose only Korean is 밥, which is `¹ä` in Windows-1252. */
export const AMBIGUOUS_ENCODING_FILE = Buffer.from(
  'Date,Amount,Note\n2025-04-03,7000,\xb9\xe4',
  'latin1',
);

/** 400 kB, which takes seconds to send under `limitThroughput`. */
export const LONG_HISTORY_LINES = [
  'Date,Amount,Note',
  ...Array<string>(2000).fill(`2025-04-03,7000,${'Noodles '.repeat(23)}`),
];

/** In bytes per second; a direction that is left out has no limit. */
export async function limitThroughput(
  page: Page,
  { upload = -1, download = -1 }: { upload?: number; download?: number },
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    uploadThroughput: upload,
    downloadThroughput: download,
  });
}

export async function chooseCsvFile(
  page: Page,
  buttonName: string,
  content: string[] | Buffer,
  name = 'history.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'text/csv',
    buffer: Array.isArray(content) ? Buffer.from(content.join('\n')) : content,
  });
}

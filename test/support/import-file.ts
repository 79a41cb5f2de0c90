import type { Page } from '@playwright/test';

export async function chooseCsvFile(
  page: Page,
  buttonName: string,
  lines: string[],
  name = 'history.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\n')) });
}

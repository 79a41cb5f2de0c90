import type { Page } from '@playwright/test';

/** Playwright can only grant a permission; `prompt` is the state before the first request. */
export async function setPermission(
  page: Page,
  name: 'camera' | 'microphone' | 'geolocation',
  setting: 'prompt' | 'granted' | 'denied',
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  const { browserContextId } = targetInfo;
  await session.send('Browser.setPermission', { permission: { name }, setting, browserContextId });
}

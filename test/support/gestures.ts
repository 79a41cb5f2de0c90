import type { Locator } from '@playwright/test';

const STEP_COUNT = 8;

interface Point {
  x: number;
  y: number;
}

/** Moves one finger per path; points are offsets from the centre of `target`. */
async function moveFingers(target: Locator, paths: { from: Point; to: Point }[]): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error('gesture target is not visible');
  const page = target.page();
  const session = await page.context().newCDPSession(page);

  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const touchPoints = paths.map(({ from, to }, id) => ({
      id,
      x: box.x + box.width / 2 + from.x + ((to.x - from.x) * step) / STEP_COUNT,
      y: box.y + box.height / 2 + from.y + ((to.y - from.y) * step) / STEP_COUNT,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function swipeLeft(target: Locator): Promise<void> {
  await moveFingers(target, [{ from: { x: 80, y: 0 }, to: { x: -80, y: 0 } }]);
}

export async function dragVertically(target: Locator, distance: number): Promise<void> {
  await moveFingers(target, [{ from: { x: 0, y: 0 }, to: { x: 0, y: distance } }]);
}

export async function pinchOpen(target: Locator): Promise<void> {
  await moveFingers(target, [
    { from: { x: -20, y: 0 }, to: { x: -100, y: 0 } },
    { from: { x: 20, y: 0 }, to: { x: 100, y: 0 } },
  ]);
}

import { expect, type Locator } from '@playwright/test';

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

/** Presses `handle`, waits until its row has been lifted, and releases it over `target`. */
export async function dragRowTo(handle: Locator, target: Locator): Promise<void> {
  const { mouse } = handle.page();
  await handle.hover();
  const [handleBox, targetBox] = await Promise.all([handle.boundingBox(), target.boundingBox()]);
  if (!handleBox || !targetBox) throw new Error('handle or target is not visible');

  await mouse.down();
  await expect.poll(() => handle.boundingBox()).not.toEqual(handleBox);
  await mouse.move(targetBox.x + targetBox.width / 2, targetBox.y, { steps: STEP_COUNT });
  await mouse.up();
}

export async function pinchOpen(target: Locator): Promise<void> {
  await moveFingers(target, [
    { from: { x: -20, y: 0 }, to: { x: -100, y: 0 } },
    { from: { x: 20, y: 0 }, to: { x: 100, y: 0 } },
  ]);
}

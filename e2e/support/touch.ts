import type { Page } from '@playwright/test';

const STEPS = 12;

/** Drags a finger down the middle of the screen, with the touch events that a phone sends. */
export async function pullDown(page: Page, { from = 220, distance = 300 } = {}) {
  const session = await page.context().newCDPSession(page);
  const x = page.viewportSize()!.width / 2;
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', y?: number) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x, y }] : [] });

  await touch('touchStart', from);
  for (let step = 1; step <= STEPS; step++) {
    await touch('touchMove', from + (distance * step) / STEPS);
  }
  await touch('touchEnd');
  await session.detach();
}

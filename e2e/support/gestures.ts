import type { Locator } from '@playwright/test';

const STEP_COUNT = 12;
const STEP_DURATION_MS = 30;
/** A finger that lifts while it moves starts a fling, and Chromium ignores the tap that stops one. */
const REST_DURATION_MS = 200;
const LONG_PRESS_MS = 1_000;

interface TouchMove {
  deltaX?: number;
  deltaY?: number;
  /** How long the finger rests before it moves. */
  holdMs?: number;
}

/** Moves a finger from the centre of `target`. The test must use `hasTouch`. */
export async function moveTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0, holdMs = 0 }: TouchMove,
) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const progress = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + deltaX * progress, y: y + height / 2 + deltaY * progress },
      ],
    });
    await page.waitForTimeout(STEP_DURATION_MS + (step === 0 ? holdMs : 0));
  }
  await page.waitForTimeout(REST_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Presses `row` until it lifts, and drops it at the top of `targetRow`. */
export async function dragRow(row: Locator, targetRow: Locator) {
  const deltaY = (await targetRow.boundingBox()).y - (await row.boundingBox()).y;
  await moveTouch(row, { deltaY, holdMs: LONG_PRESS_MS });
}

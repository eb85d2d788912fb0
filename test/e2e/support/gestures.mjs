const LONG_PRESS_DURATION_MS = 800;
const SWIPE_DISTANCE_PX = 150;
const SWIPE_STEP_COUNT = 10;

export function longPress(locator) {
  return locator.click({delay: LONG_PRESS_DURATION_MS});
}

export async function swipeLeft(locator) {
  const {mouse} = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  const x = box.x + box.width * 0.8;
  const y = box.y + box.height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x - SWIPE_DISTANCE_PX, y, {steps: SWIPE_STEP_COUNT});
  await mouse.up();
}

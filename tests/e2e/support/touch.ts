const STEPS = 12;

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch events. Each finger is a list of points, and they move together, one point a frame. */
export async function touch(page, fingers, whileDown = async () => undefined) {
  const cdp = await page.context().newCDPSession(page);
  const send = (type, step) =>
    cdp.send('Input.dispatchTouchEvent', { type, touchPoints: fingers.map((path, id) => ({ ...path[step], id })) });
  await send('touchStart', 0);
  for (let step = 1; step < fingers[0].length; step++) await send('touchMove', step);
  await whileDown();
  await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await cdp.detach();
}

export const stroke = ({ x, y }, dx, dy, steps = STEPS) =>
  Array.from({ length: steps + 1 }, (_, step) => ({ x: x + (dx * step) / steps, y: y + (dy * step) / steps }));

/** Two fingers about a point, from one distance between them to another. */
export const spread = ({ x, y }, from, to, steps = STEPS) =>
  [-0.5, 0.5].map((side) => stroke({ x: x + side * from, y }, side * (to - from), 0, steps));

/** Counts React's commits in `globalThis.commits`, through the hook that it calls for its developer tools. */
export const countRenders = (page) =>
  page.addInitScript(`
    globalThis.commits = 0;
    globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot() { globalThis.commits++; } };
  `);

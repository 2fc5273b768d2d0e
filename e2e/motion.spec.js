const { expect, test } = require('./support/test');

/** Turns from step 4 to 5 and on to Results, and counts the positions that things pass through. */
async function countMovement(app) {
  await app.openStep(4);
  await app.page.evaluate(() => {
    window.movement = { pagePositions: new Set(), needleSweeps: 0 };
    addEventListener('animationstart', () => (window.movement.needleSweeps += 1));
    (function watch() {
      const field = document.querySelector('[data-testid=otherAssets]');
      if (field?.checkVisibility())
        window.movement.pagePositions.add(field.getBoundingClientRect().x);
      requestAnimationFrame(watch);
    })();
  });
  await app.press('next');
  await app.pointOn('otherAssets');
  await app.press('next');
  await app.pointOn('done');
  return app.page.evaluate(() => ({
    ...window.movement,
    pagePositions: window.movement.pagePositions.size,
  }));
}

test('steps slide and the needle sweeps', async ({ app }) => {
  const { pagePositions, needleSweeps } = await countMovement(app);
  expect(pagePositions).toBeGreaterThan(1);
  expect(needleSweeps).toBeGreaterThan(0);
});

test('nothing moves when the system asks for less motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const { pagePositions, needleSweeps } = await countMovement(app);
  // A page is either out of sight or in its place.
  expect(pagePositions).toBeLessThanOrEqual(2);
  expect(needleSweeps).toBe(0);
});

const { documentOf, historyOf, twoAssessments } = require('./support/documents');
const { expect, test } = require('./support/test');

async function openHistory(app, assessments = twoAssessments) {
  await app.launch(documentOf({ assessments }));
  await app.press('open-history');
}

test('rows run newest first, and a tap opens the result', async ({ app }) => {
  await openHistory(app);
  await expect(app.find('history-row')).toHaveText([/Fair.*2026.*604/, /Good.*2026.*749/]);
  await app.find('history-row').last().click();
  await expect(app.find('score')).toHaveText('749');
});

for (const [way, ask] of Object.entries({
  'a swipe': (app) => app.swipe('history-row', 'left'),
  'a long press': async (app) => app.touch(await app.pointOn('history-row'), { holdMs: 1200 }),
  'the bin': (app) => app.press('history-delete'),
})) {
  test(`${way} deletes, after a question that names the date and score`, async ({ app, page }) => {
    await openHistory(app);
    await ask(app);
    await expect(page.getByRole('dialog')).toContainText('604 from Jan 15, 2026');
    await app.press('cancel');
    await expect(app.find('history-row')).toHaveCount(2);
    await ask(app);
    await app.press('confirm');
    await expect(app.find('history-row')).toHaveText([/749/]);
    await app.press('history-row');
    await expect(app.find('score')).toHaveText('749');
  });
}

test('deleting the last one offers a start', async ({ app }) => {
  await openHistory(app, historyOf(1));
  await app.press('history-delete', 'confirm', 'start');
  await app.expectStep(1);
});

test('2,000 assessments scroll to the oldest, and the right one is deleted', async ({
  app,
  page,
}) => {
  const assessments = historyOf(2000);
  await openHistory(app, assessments);
  const oldest = page.getByRole('button', { name: /^Delete 749 from Jan 15, 2026, 12:00/ });
  await app.find('history-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 60_000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(await app.find('history-row').count()).toBeLessThan(100);
  await oldest.click();
  await app.press('confirm');
  await expect(oldest).toHaveCount(0);
  await app.expectStored().toHaveProperty('assessments', assessments.slice(1));
});

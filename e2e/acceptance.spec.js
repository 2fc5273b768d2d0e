const { test: base, expect } = require('@playwright/test');
const {
  assessmentOf,
  documentOf,
  mockUp,
  storageKey,
  workedExample,
} = require('./support/documents');

const test = base.extend({
  // Finds a visible element by test id, and fails the test on any error or outside request.
  app: async ({ page, baseURL }, run) => {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.message));
    page.on(
      'request',
      (request) => new URL(request.url()).origin !== baseURL && faults.push(request.url()),
    );
    await page.goto('/');
    await run((id) => page.getByTestId(id).filter({ visible: true }));
    expect(faults).toEqual([]);
  },
});

async function begin(app) {
  await app('accept').click();
  await app('start').click();
}

/** Answers from step 1, pressing Next after each of the first `steps` steps. */
async function answer(app, changes = {}, steps = 5) {
  const answers = { ...workedExample.answers, ...changes };
  const fill = async (...names) => {
    for (const name of names) await app(name).fill(String(answers[name]));
  };
  const pages = [
    () => fill('monthlyIncome', 'monthlyExpenses'),
    () => fill('monthlyDebtPayments', 'totalDebt', 'utilizationPct'),
    async () => {
      await app('employmentType').click();
      await app(`employmentType-${answers.employmentType}`).click();
      if (answers.employmentType === 'unemployed') await expect(app('monthsInJob')).toHaveCount(0);
      else await fill('monthsInJob');
    },
    async () => {
      await app(`hasCreditHistory-${answers.hasCreditHistory ? 'yes' : 'no'}`).click();
      if (answers.hasCreditHistory) await fill('creditYears', 'latePayments12m');
      else await expect(app('creditYears')).toHaveCount(0);
    },
    () => fill('liquidSavings', 'otherAssets'),
  ];
  await begin(app);
  for (const page of pages.slice(0, steps)) {
    await page();
    await app('next').click();
  }
}

async function storeTwo(page) {
  const text = JSON.stringify(
    documentOf({ assessments: [assessmentOf(workedExample), assessmentOf(mockUp, 1)] }),
  );
  await page.evaluate((entry) => localStorage.setItem(...entry), [storageKey, text]);
  await page.reload();
}
const stored = (page) => page.evaluate((key) => JSON.parse(localStorage.getItem(key)), storageKey);

test.describe('on a Spanish device', () => {
  test.use({ locale: 'es-MX' });
  test('a fresh install shows the disclaimer, then an empty Home', async ({ app, page }) => {
    await expect(app('accept')).toHaveText('Entiendo');
    await app('accept').click();
    await expect(page.getByText('Aún no hay evaluaciones')).toBeVisible();
  });
});

test('income is required', async ({ app }) => {
  await begin(app);
  await app('monthlyIncome').fill('0');
  await app('next').click();
  await expect(app('error-monthlyIncome')).toHaveText('Enter an income above 0');
  await expect(app('step')).toHaveText('Step 1 of 5');
});

test('utilisation of 120 is refused', async ({ app }) => {
  await answer(app, { utilizationPct: 120 }, 2);
  await expect(app('error-utilizationPct')).toBeVisible();
  await expect(app('step')).toHaveText('Step 2 of 5');
});

test('the worked example scores 749, offline', async ({ app, context }) => {
  await app('accept').waitFor();
  await context.setOffline(true);
  await answer(app);
  await expect(app('score')).toHaveText('749');
  await expect(app('band')).toHaveText('Good');
  await expect(app(/^dimension-/)).toHaveText(['100', '65', '84', '80', '40']);
});

test('no history, no job and no debt give 20, 0 and 100', async ({ app }) => {
  await answer(app, { employmentType: 'unemployed', hasCreditHistory: false, totalDebt: 0 });
  await expect(app(/^dimension-/)).toHaveText(['100', '65', '0', '20', '100']);
});

test('a draft resumes at its step', async ({ app, page }) => {
  await answer(app, {}, 2);
  await page.reload();
  await page.getByRole('button', { name: 'Resume draft' }).click();
  await expect(app('step')).toHaveText('Step 3 of 5');
  await app('back').click();
  await expect(app('totalDebt')).toHaveValue('10,000.00');
});

test('a language switch reaches Results underneath', async ({ app }) => {
  await answer(app);
  await app('open-settings').click();
  await app('language-es').click();
  await app('leave').click();
  await expect(app('band')).toHaveText('Bueno');
  await expect(app('advice-assetCoverage-low')).toContainText('4.000,00');
});

for (const [language, query, definition] of [
  ['en', 'APR', 'yearly cost'],
  ['es', 'TAE', 'tasa anual'],
]) {
  test(`the glossary finds ${query}`, async ({ app }) => {
    await app(`language-${language}`).click();
    await app('accept').click();
    await app('open-glossary').click();
    await app('glossary-search').fill(query);
    await app('glossary-row')
      .filter({ hasText: new RegExp(`^${query}`) })
      .click();
    await expect(app('term-definition')).toContainText(definition);
  });
}

test('deleting one assessment leaves the other', async ({ app, page }) => {
  await storeTwo(page);
  await app('open-history').click();
  await page.getByRole('button', { name: /^Delete 604/ }).click();
  await app('confirm').click();
  await expect(app('history-row')).toHaveCount(1);
  await app('leave').click();
  await expect(app('latest-score')).toHaveText('749');
  expect((await stored(page)).assessments).toEqual([assessmentOf(workedExample)]);
});

test('deleting all data keeps only the language', async ({ app, page }) => {
  await storeTwo(page);
  await app('open-settings').click();
  await app('language-es').click();
  await app('delete-all').click();
  await app('confirm').click();
  await expect(app('accept')).toHaveText('Entiendo');
  expect(await stored(page)).toMatchObject({
    settings: { language: 'es' },
    assessments: [],
    draft: null,
  });
});

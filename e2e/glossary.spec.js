const { documentOf } = require('./support/documents');
const { expect, test } = require('./support/test');

test('a search with no match says so, and offers the whole list', async ({ app, page }) => {
  await app.launch(documentOf());
  await app.press('open-glossary');
  await app.fill({ 'glossary-search': '(.*[' });
  await expect(page.getByRole('alert')).toHaveText('No matching terms');
  await app.button('Show all terms').click();
  await expect(app.find('glossary-row').first()).toContainText('Amortisation');
});

test('the closest match comes first, even after scrolling', async ({ app, page }) => {
  await app.launch(documentOf({ language: 'es' }));
  await app.press('open-glossary');
  await app.find('glossary-list').hover();
  await page.mouse.wheel(0, 2500);
  await app.fill({ 'glossary-search': ' CAT ' });
  await expect(app.find('glossary-row').first()).toContainText('TAE');
  await expect(app.find('glossary-row').first()).toBeInViewport();
});

test('related terms lead on, and Back retraces them to the search', async ({ app, page }) => {
  await app.launch(documentOf());
  await app.press('open-glossary');
  await app.fill({ 'glossary-search': 'apr' });
  await app.press('glossary-row');
  const link = page.getByRole('link').first();
  const related = await link.textContent();
  await link.click();
  await expect(app.find('term-name')).toHaveText(related);
  await app.press('leave');
  await expect(app.find('term-name')).toHaveText('APR');
  await app.press('leave');
  await expect(app.find('glossary-search')).toHaveValue('apr');
});

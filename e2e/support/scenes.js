const {
  assessmentOf,
  cases,
  documentOf,
  draftAt,
  fairProfile,
  historyOf,
  twoAssessments,
} = require('./documents');

const presses =
  (...ids) =>
  (app) =>
    app.press(...ids);
const emptiedAfter = (id, opened) => async (app, language) => {
  await app.press(id);
  await app.find(opened).waitFor();
  await app.writeFromOutside(JSON.stringify(documentOf({ language })));
};
const atStep = (step, answers = fairProfile.answers) => ({ draft: draftAt(step, answers) });
const withResults = { assessments: [assessmentOf(cases[6]), assessmentOf(fairProfile, 2200)] };
const withEverything = { assessments: historyOf(6), ...atStep(3) };
const otherFormula = assessmentOf(fairProfile, 0, {
  result: { ...twoAssessments[1].result, formulaVersion: 2 },
});

/** Every screen, dialog and error state: what is stored, how to get there, and what then shows. */
const scenes = {
  disclaimer: { settings: { disclaimerAccepted: false }, shows: 'accept' },
  'home, empty': { shows: 'start' },
  home: { stored: withResults, shows: 'latest-score' },
  'draft dialog': { stored: withEverything, reach: presses('start-over'), shows: 'resume' },
  'step 1': { stored: atStep(1), reach: presses('start'), shows: 'monthlyIncome' },
  'step 1, errors': {
    stored: atStep(1, {}),
    async reach(app, language) {
      await app.press('start');
      await app.fill({ monthlyExpenses: language === 'es' ? '1,600' : '1.600', currencySymbol: 7 });
      await app.press('next');
    },
    shows: 'fix-monthlyExpenses',
  },
  'step 2': { stored: atStep(2), reach: presses('start'), shows: 'totalDebt' },
  'step 2, note and helper': {
    stored: atStep(2, { ...fairProfile.answers, totalDebt: 0, utilizationPct: null }),
    reach: presses('start', 'card-helper'),
    shows: 'cardLimit',
  },
  'step 3': { stored: atStep(3), reach: presses('start'), shows: 'monthsInJob' },
  'step 3, select open': {
    stored: atStep(3, {}),
    reach: presses('start', 'next', 'employmentType'),
    shows: 'employmentType-retired',
  },
  'step 4, errors': {
    stored: atStep(4, {}),
    reach: presses('start', 'next'),
    shows: 'error-hasCreditHistory',
  },
  'step 5': { stored: atStep(5), reach: presses('start'), shows: 'otherAssets' },
  results: { stored: withResults, reach: presses('open-latest'), shows: 'done' },
  'results, opened up': {
    stored: withResults,
    reach: presses(
      ...['open-latest', 'explain-incomeCapacity', 'explain-debtRisk', 'explain-total'],
      ...['show-answers', 'more-debtRisk-low'],
    ),
    shows: 'term-apr',
  },
  'results, top band in deficit': {
    stored: { assessments: [assessmentOf(cases[7])] },
    reach: presses('open-latest'),
    shows: 'stay',
  },
  'results, another formula': {
    stored: { assessments: [otherFormula] },
    reach: presses('open-latest'),
    shows: 'done',
  },
  'other numbers': {
    stored: withResults,
    reach: presses('open-latest', 'open-what-if'),
    shows: 'what-if-score',
  },
  'other numbers, error': {
    stored: withResults,
    async reach(app) {
      await app.press('open-latest', 'open-what-if');
      await app.fill({ loanAmount: -1 });
    },
    shows: 'what-if-waiting',
  },
  'history, empty': { reach: presses('open-history'), shows: 'leave' },
  history: { stored: withEverything, reach: presses('open-history'), shows: 'history-row' },
  'delete dialog': {
    stored: withResults,
    reach: presses('open-history', 'history-delete'),
    shows: 'confirm',
  },
  glossary: { reach: presses('open-glossary'), shows: 'glossary-row' },
  'glossary, no match': {
    async reach(app) {
      await app.press('open-glossary');
      await app.fill({ 'glossary-search': 'zzz' });
    },
    shows: 'glossary-search',
  },
  term: { reach: presses('open-glossary', 'glossary-row'), shows: 'term-name' },
  settings: { stored: withEverything, reach: presses('open-settings'), shows: 'delete-all' },
  'discard dialog': {
    stored: withEverything,
    reach: presses('open-settings', 'discard-draft'),
    shows: 'confirm',
  },
  'delete all dialog': { reach: presses('open-settings', 'delete-all'), shows: 'confirm' },
  'disclaimer, again': { reach: presses('open-settings', 'view-disclaimer'), shows: 'accept' },
  'damaged data': { stored: { assessments: [twoAssessments[0], null] }, shows: 'notice' },
  'corrupt data': {
    async reach(app) {
      await app.find('start').waitFor();
      await app.writeFromOutside('{');
    },
    shows: 'notice',
  },
  'unreadable data': {
    async reach(app) {
      await app.find('start').waitFor();
      await app.breakStorage('getItem');
      await app.writeFromOutside('{');
    },
    shows: 'retry',
  },
  'result gone': {
    stored: withResults,
    reach: emptiedAfter('open-latest', 'done'),
    shows: 'go-home',
  },
  'draft gone': { stored: atStep(2), reach: emptiedAfter('start', 'totalDebt'), shows: 'go-home' },
  'newer data': { version: 2, shows: 'retry' },
  'failed delete': {
    stored: withResults,
    async reach(app) {
      await app.press('open-history');
      await app.breakStorage('setItem');
      await app.press('history-delete', 'confirm');
    },
    shows: 'deletion-notice',
  },
  'failed delete all': {
    async reach(app) {
      await app.press('open-settings');
      await app.breakStorage('setItem', 'removeItem');
      await app.press('delete-all', 'confirm');
    },
    shows: 'deletion-notice',
  },
  crash: {
    async reach(app) {
      await app.page.evaluate(() => {
        Intl.Collator = undefined;
      });
      await app.press('open-glossary');
    },
    shows: 'go-home',
    logsAnError: true,
  },
};

async function showScene(app, name, language) {
  const { stored, settings, version = 1, reach, shows, logsAnError } = scenes[name];
  const document = documentOf({ language, ...stored });
  await app.launch({ ...document, version, settings: { ...document.settings, ...settings } });
  await reach?.(app, language);
  await app.find(shows).first().waitFor();
  await app.find('tap-shield').first().waitFor({ state: 'hidden' });
  if (logsAnError) app.faults?.splice(0);
}

module.exports = { sceneNames: Object.keys(scenes), showScene };

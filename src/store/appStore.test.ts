import fc from 'fast-check';

import cases from '../testing/cases/scoring.json';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createAppStore } from './appStore';

let ids = 0;
async function open(storage) {
  const { state, actions } = createAppStore({
    storage,
    deviceLanguage: 'en',
    newId: () => `id${ids++}`,
  });
  await actions.load();
  function complete() {
    actions.startDraft();
    actions.completeDraft(state.getState().data.draft.id, cases[0].answers, '$');
  }
  return { ...actions, complete, now: state.getState };
}

test('corrupt storage resets, with a notice', async () => {
  const app = await open(Object.assign(createMemoryStorage(), { corrupt: true }));
  expect(app.now()).toMatchObject({ phase: 'ready', losses: [{ kind: 'everything' }] });
});

test.each([
  ['newer', {}],
  ['unreadable', { getItem: true }],
])('%s data is never overwritten', async (phase, failing) => {
  const storage = Object.assign(createMemoryStorage('{"version":2}'), { failing });
  const app = await open(storage);
  app.acceptDisclaimer();
  await app.save();
  expect([app.now().phase, storage.writes]).toEqual([phase, 0]);
});

test('a damaged record costs no sound one', async () => {
  const storage = createMemoryStorage();
  const app = await open(storage);
  app.complete();
  app.complete();
  await app.save();
  storage.text = storage.text.replace('"score":749', '"score":"x"');
  const { data, losses } = (await open(storage)).now();
  expect(data.assessments).toEqual(app.now().data.assessments.slice(1));
  expect(losses).toEqual([{ kind: 'assessments', count: 1 }]);
});

test('after any failed writes, one good write stores all that memory holds', async () => {
  const moves = fc.array(
    fc.tuple(fc.constantFrom('complete', 'startDraft', 'deleteEverything'), fc.boolean()),
  );
  const property = fc.asyncProperty(moves, async (sequence) => {
    const storage = createMemoryStorage();
    const app = await open(storage);
    for (const [action, fails] of sequence) {
      storage.failing.setItem = fails;
      await app[action]();
    }
    storage.failing = {};
    await app.save();
    expect((await open(storage)).now().data).toEqual(app.now().data);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

import type { StoreApi } from 'zustand';

import type { Change } from './changes';
import { emptyData, toDocument } from './document';
import { readDocument } from './readDocument';
import type { StoreState } from './state';
import { storageKey, type Storage } from './storage';

interface UnsavedChange {
  apply: Change;
  deletes: boolean;
}

const rewrite: UnsavedChange = { apply: (data) => data, deletes: false };

/** Keeps storage in step with memory: one operation at a time, and the latest state wins. */
export function createPersistence(storage: Storage, store: StoreApi<StoreState>) {
  const { getState, setState } = store;
  const language = () => getState().data.settings.language;
  let unsaved: UnsavedChange[] = [];
  let lastOperation = Promise.resolve();

  function inTurn(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation);
    return lastOperation;
  }

  async function write() {
    const writing = [...unsaved];
    if (getState().phase !== 'ready' || writing.length === 0) return;
    try {
      await storage.setItem(storageKey, toDocument(getState().data));
      unsaved = unsaved.filter((change) => !writing.includes(change));
      if (getState().failedDeletion === 'record') setState({ failedDeletion: null });
    } catch {
      setState(({ failedSaves, failedDeletion }) => ({
        failedSaves: failedSaves + 1,
        failedDeletion:
          failedDeletion ?? (writing.some((change) => change.deletes) ? 'record' : null),
      }));
    }
  }

  async function read() {
    let text;
    try {
      text = await storage.getItem(storageKey);
    } catch {
      return setState({ phase: 'unreadable' });
    }
    const reading = readDocument(text, language());
    if (reading.newer) return setState({ phase: 'newer' });

    const before = getState();
    // A reset in another tab also covers what this one had not saved.
    if (!reading.data.settings.disclaimerAccepted) unsaved = [];
    const data = unsaved.reduce((changed, { apply }) => apply(changed), reading.data);
    const draftChanged = JSON.stringify(data.draft) !== JSON.stringify(before.data.draft);
    if (reading.losses.length > 0) unsaved.push({ ...rewrite });
    setState({
      phase: 'ready',
      data,
      losses: reading.losses.length > 0 ? reading.losses : before.losses,
      draftRevision: before.draftRevision + Number(draftChanged),
    });
    await write();
  }

  async function erase() {
    const written = emptyData(language());
    let languageSaved = true;
    try {
      await storage.setItem(storageKey, toDocument(written)).catch(() => {
        // Full storage can refuse even a small write, but it still lets an entry go.
        languageSaved = false;
        return storage.removeItem(storageKey);
      });
    } catch {
      return setState({ failedDeletion: 'everything' });
    }
    unsaved = languageSaved && written.settings.language === language() ? [] : [{ ...rewrite }];
    setState({ phase: 'ready', data: emptyData(language()), losses: [], failedDeletion: null });
    await write();
  }

  return {
    /** At launch, on Retry, and when another tab has written. */
    load: () => inTurn(read),
    /** Writes whatever is unsaved. */
    save: () => inTurn(write),
    /** Memory is emptied only once storage is. */
    deleteEverything: () => inTurn(erase),
    change(apply: Change, { deletes = false } = {}) {
      const { phase, data } = getState();
      const changed = phase === 'ready' ? apply(data) : data;
      if (changed === data) return;
      unsaved.push({ apply, deletes });
      setState({ data: changed });
      void inTurn(write);
    },
  };
}

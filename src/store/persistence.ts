import type { StoreApi } from 'zustand';

import { changeSettings, type Change } from './changes';
import { emptyData, toDocument, type UserData } from './document';
import { readDocument } from './readDocument';
import type { StoreState } from './state';
import { storageKey, type Storage } from './storage';

interface UnsavedChange {
  apply: Change;
  /** The part of it that deletes, which can be stored even when the rest does not fit. */
  deletion?: Change;
}

const rewrite: UnsavedChange = { apply: (data) => data };

/** Keeps storage in step with memory: one operation at a time, and the latest state wins. */
export function createPersistence(storage: Storage, store: StoreApi<StoreState>, shared: boolean) {
  const { getState, setState } = store;
  const language = () => getState().data.settings.language;
  const isReady = () => getState().phase === 'ready';
  /** What storage held when it was last read or written. */
  let stored: { text: string | null; data: UserData } = { text: null, data: getState().data };
  let unsaved: UnsavedChange[] = [];
  let lastOperation = Promise.resolve();

  function inTurn(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  /** Resolves to whether the data reached storage. */
  async function put(data: UserData): Promise<boolean> {
    try {
      const text = toDocument(data);
      await storage.setItem(storageKey, text);
      stored = { text, data };
      return true;
    } catch {
      return false;
    }
  }

  /** Deleting is how the user makes room, so it must not wait for the changes that need the room. */
  async function putDeletionsAlone(): Promise<boolean> {
    const remaining = unsaved.reduce((data, { deletion }) => deletion?.(data) ?? data, stored.data);
    return remaining === stored.data || put(remaining);
  }

  async function write() {
    if (!isReady() || unsaved.length === 0) return;
    const count = unsaved.length;
    const saved = await put(getState().data);
    if (saved) unsaved = unsaved.slice(count);
    const deleted = saved || (await putDeletionsAlone());
    setState(({ failedSaves, failedDeletion }) => ({
      failedSaves: saved ? failedSaves : failedSaves + 1,
      failedDeletion: failedDeletion === 'everything' ? failedDeletion : deleted ? null : 'record',
    }));
  }

  async function read() {
    let text;
    try {
      text = await storage.getItem(storageKey);
    } catch {
      return setState({ phase: 'unreadable' });
    }
    if (isReady() && text === stored.text) return;
    const reading = readDocument(text, language());
    if (reading.newer) return setState({ phase: 'newer' });

    const damaged = reading.losses.length > 0;
    // Only a reset takes an acceptance back, and it also covers what this tab had not saved.
    const wasReset =
      !damaged &&
      stored.data.settings.disclaimerAccepted &&
      !reading.data.settings.disclaimerAccepted;
    if (wasReset) unsaved = [];
    if (damaged) unsaved.push(rewrite);
    stored = { text, data: reading.data };

    const before = getState();
    const data = unsaved.reduce((changed, { apply }) => apply(changed), reading.data);
    const draftChanged = JSON.stringify(data.draft) !== JSON.stringify(before.data.draft);
    setState({
      phase: 'ready',
      data,
      losses: damaged ? reading.losses : before.losses,
      failedDeletion: wasReset ? null : before.failedDeletion,
      draftRevision: before.draftRevision + Number(draftChanged),
    });
  }

  async function load() {
    await read();
    await write();
  }

  async function save() {
    // Word of another tab's write can come late, so look before writing over it.
    if (shared && isReady() && unsaved.length > 0) await read();
    await write();
  }

  async function erase() {
    const empty = emptyData(language());
    if (!(await put(empty))) {
      try {
        // Full storage can refuse even a small write, but it still lets an entry go.
        await storage.removeItem(storageKey);
      } catch {
        return setState({ failedDeletion: 'everything' });
      }
      stored = { text: null, data: empty };
    }
    const languageSaved = stored.text !== null && empty.settings.language === language();
    unsaved = languageSaved ? [] : [{ apply: changeSettings({ language: language() }) }];
    setState({ phase: 'ready', data: emptyData(language()), losses: [], failedDeletion: null });
    await save();
  }

  return {
    /** At launch, on Retry, and when another tab has written. */
    load: () => inTurn(load),
    /** Writes whatever is unsaved. */
    save: () => inTurn(save),
    /** Memory is emptied only once storage is. */
    deleteEverything: () => inTurn(erase),
    change(apply: Change, deletion?: Change) {
      const { data } = getState();
      const changed = isReady() ? apply(data) : data;
      if (changed === data) return;
      unsaved.push({ apply, deletion });
      void inTurn(save);
      setState({ data: changed });
    },
  };
}

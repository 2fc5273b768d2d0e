import type { UserData } from './document';
import type { Loss } from './readDocument';

export interface StoreState {
  /** Storage is written only while `ready`, or to delete everything. */
  phase: 'loading' | 'ready' | 'unreadable' | 'newer';
  data: UserData;
  /** What the launch read could not keep, until the user has seen it. */
  losses: Loss[];
  /** A deletion that has not reached storage. */
  failedDeletion: 'record' | 'everything' | null;
  /** Rises with each failed write; the toast follows it. */
  failedSaves: number;
  /** Rises when another tab changes the draft, so that an open form can reload it. */
  draftRevision: number;
}

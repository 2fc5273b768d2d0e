import { useDeferredValue, type ReactNode } from 'react';

import { useOnTop } from '../components/platform/useOnTop';
import { useWording, WordingContext } from '../i18n/wording';

/** A new language reaches the screen on top first, and those underneath straight after. */
export function ScreenWording({ children }: { children: ReactNode }) {
  const wording = useWording();
  const deferred = useDeferredValue(wording);
  return <WordingContext value={useOnTop() ? wording : deferred}>{children}</WordingContext>;
}

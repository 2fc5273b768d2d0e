import { Suspense, use } from 'react';

import type { Draft } from '../../domain/assessment';
import { defaultCurrencySymbol } from '../../domain/currency';
import { Questionnaire } from './Questionnaire';

const blank: Draft = {
  id: '',
  status: 'draft',
  createdAt: '',
  completedAt: null,
  currentStep: 1,
  currencySymbol: defaultCurrencySymbol,
  answers: {},
};

const forever = new Promise<null>(() => {});
const NeverReady = () => use(forever);

/**
 * Renders the questionnaire without ever mounting it: nothing shows and no effect runs. That loads
 * its libraries and compiles its code, which halves the wait when the real one opens.
 */
export function Rehearsal() {
  return (
    <Suspense>
      <Questionnaire draft={blank} onFinished={() => {}} />
      <NeverReady />
    </Suspense>
  );
}

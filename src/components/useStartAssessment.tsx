import { useState } from 'react';

import type { Assessment } from '../domain/assessment';
import { useWording } from '../i18n/wording';
import { useActions, useStored } from '../store/storeContext';
import { ConfirmDialog } from './ConfirmDialog';

/** Starts a draft, asking first if one exists. Render the `dialog` that it returns. */
export function useStartAssessment(openQuestionnaire: () => void, retaken?: Assessment) {
  const { t } = useWording();
  const { startDraft } = useActions();
  const draftStep = useStored(({ data }) => data.draft?.currentStep);
  const [asking, setAsking] = useState(false);

  function startAfresh() {
    startDraft(retaken);
    openQuestionnaire();
  }

  return {
    hasDraft: draftStep !== undefined,
    start: draftStep === undefined ? startAfresh : () => setAsking(true),
    dialog: asking && draftStep !== undefined && (
      <ConfirmDialog
        title={t('draft.title')}
        message={t('draft.message', { step: draftStep })}
        alternative={{ label: t('home.resume'), onPress: openQuestionnaire, testID: 'resume' }}
        confirmLabel={t('draft.discardAndStart')}
        onConfirm={startAfresh}
        onClose={() => setAsking(false)}
      />
    ),
  };
}

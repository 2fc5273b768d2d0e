import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useWording } from '../../i18n/wording';
import { space } from '../../theme';
import { Button } from '../Button';
import { Column } from '../layout';
import { useKeyboardOpen } from '../platform/useKeyboardOpen';

interface StepButtonsProps {
  lastStep: boolean;
  onNext: () => void;
  onBack: () => void;
}

export const StepButtons = memo(function StepButtons({
  lastStep,
  onNext,
  onBack,
}: StepButtonsProps) {
  const { t } = useWording();
  const keyboardOpen = useKeyboardOpen();
  return (
    <Column gap="hair" style={styles.buttons}>
      <Button
        testID="next"
        label={t(lastStep ? 'questionnaire.finish' : 'questionnaire.next')}
        onPress={onNext}
      />
      {!keyboardOpen && (
        <Button testID="back" kind="plain" label={t('action.back')} onPress={onBack} />
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  buttons: { paddingVertical: space.sm },
});

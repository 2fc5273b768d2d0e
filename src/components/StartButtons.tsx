import { useNavigation } from '@react-navigation/native';

import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { Stack } from './layout';
import { useStartAssessment } from './useStartAssessment';

export function StartButtons() {
  const navigation = useNavigation();
  const { t } = useWording();
  const open = () => navigation.navigate('Questionnaire');
  const { hasDraft, start, dialog } = useStartAssessment(open);
  return (
    <Stack gap="hair">
      <Button
        testID="start"
        label={t(hasDraft ? 'home.resume' : 'home.start')}
        onPress={hasDraft ? open : start}
      />
      {hasDraft && (
        <Button testID="start-over" kind="plain" label={t('home.startOver')} onPress={start} />
      )}
      {dialog}
    </Stack>
  );
}

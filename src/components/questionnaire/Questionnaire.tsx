import { useWording } from '../../i18n/wording';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Steps, type StepsProps } from './Steps';

export function Questionnaire(props: StepsProps) {
  const { t } = useWording();
  const header = (
    <Header title={t('questionnaire.title')} closeLabel={t('questionnaire.leave')} withSettings />
  );
  return (
    <Screen withKeyboard header={header}>
      <Steps {...props} />
    </Screen>
  );
}

import { useWording } from '../../i18n/wording';
import { Segmented } from '../Segmented';
import { Field } from './Field';
import { useChoiceField } from './useChoiceField';

export function CreditHistoryField() {
  const { t } = useWording();
  const { value, choose, focusTarget, frame } = useChoiceField('hasCreditHistory');
  return (
    <Field {...frame}>
      {(spoken) => (
        <Segmented
          {...spoken}
          testID="hasCreditHistory"
          firstOptionRef={focusTarget}
          invalid={frame.error !== undefined}
          value={value}
          onChange={choose}
          options={[
            { value: true, label: t('choice.yes'), testID: 'hasCreditHistory-yes' },
            { value: false, label: t('choice.no'), testID: 'hasCreditHistory-no' },
          ]}
        />
      )}
    </Field>
  );
}

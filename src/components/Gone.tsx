import { StackActions, useNavigation } from '@react-navigation/native';

import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

/** Stands in for a screen whose record was removed while it was open. */
export function Gone({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  const { t } = useWording();
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState title={message}>
        <Button
          testID="go-home"
          label={t('action.goHome')}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </EmptyState>
    </Screen>
  );
}

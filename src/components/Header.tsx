import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useWording } from '../i18n/wording';
import { colors, space } from '../theme';
import { IconButton } from './IconButton';
import { Column, fill } from './layout';
import { ScreenTitle } from './ScreenTitle';

interface HeaderProps {
  title: string;
  /** Makes the back arrow a close button. */
  closeLabel?: string;
  withSettings?: boolean;
}

export function Header({ title, closeLabel, withSettings }: HeaderProps) {
  const navigation = useNavigation();
  const { t } = useWording();
  return (
    <Column gap="hair" style={styles.header}>
      <IconButton
        testID="leave"
        icon={closeLabel ? X : ArrowLeft}
        label={closeLabel ?? t('action.back')}
        onPress={() => navigation.goBack()}
        style={styles.leave}
      />
      <ScreenTitle style={fill}>{title}</ScreenTitle>
      {withSettings && (
        <IconButton
          testID="open-settings"
          icon={SlidersHorizontal}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
          style={styles.settings}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', paddingVertical: space.sm },
  leave: { marginLeft: -space.sm },
  settings: { backgroundColor: colors.iconDisc },
});

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useWording } from '../../i18n/wording';
import { colors, space } from '../../theme';
import { IconButton } from '../IconButton';
import { TextBox } from '../TextBox';

const magnifier = <Search size={18} color={colors.secondaryText} />;

export function SearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (text: string) => void;
}) {
  const { t } = useWording();
  return (
    <TextBox
      testID="glossary-search"
      aria-label={t('glossary.search')}
      placeholder={t('glossary.search')}
      enterKeyHint="search"
      value={query}
      onChangeText={onChange}
      leading={magnifier}
      trailing={
        query !== '' && (
          <IconButton
            quiet
            leadsAway={false}
            icon={X}
            label={t('glossary.clear')}
            onPress={() => onChange('')}
            style={styles.clear}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -space.sm },
});

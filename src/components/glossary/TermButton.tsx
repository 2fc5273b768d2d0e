import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { nameOfTerm } from '../../data/glossary';
import { useWording } from '../../i18n/wording';
import { IconButton } from '../IconButton';
import { useOpenTerm } from './useOpenTerm';

/** The small "i" beside a label. */
export const TermButton = memo(function TermButton({ id }: { id: string }) {
  const { t, language } = useWording();
  return (
    <IconButton
      quiet
      testID={`term-${id}`}
      icon={Info}
      label={t('glossary.lookUp', { term: nameOfTerm(id, language) })}
      onPress={useOpenTerm(id)}
      style={styles.button}
    />
  );
});

const styles = StyleSheet.create({
  // A full touch target that takes no more room than its label's line.
  button: { marginBottom: -6, marginRight: -10, marginTop: -16, paddingTop: 10 },
});

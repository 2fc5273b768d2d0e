import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { splitTerm } from '../../data/glossary';
import type { GlossaryTerm } from '../../data/glossary/term';
import { useWording } from '../../i18n/wording';
import { colors, space } from '../../theme';
import { fill } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useOpenTerm } from './useOpenTerm';

const chevron = <ChevronRight size={18} color={colors.secondaryText} />;

export function TermRow({ term }: { term: GlossaryTerm }) {
  const text = term.term[useWording().language];
  const { name, otherNames } = splitTerm(text);
  return (
    <Tappable
      leadsAway
      testID="glossary-row"
      aria-label={text}
      onPress={useOpenTerm(term.id)}
      style={styles.row}
    >
      <View style={fill}>
        <Text variant="strong">{name}</Text>
        {otherNames !== '' && (
          <Text variant="caption" quiet>
            {otherNames}
          </Text>
        )}
      </View>
      {chevron}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 60,
    paddingVertical: space.sm,
  },
});

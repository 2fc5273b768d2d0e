import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { splitTerm } from '../../data/glossary';
import { colors, space } from '../../theme';
import { fill } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useOpenTerm } from './useOpenTerm';

const chevron = <ChevronRight size={18} color={colors.secondaryText} />;

export const TermRow = memo(function TermRow({ id, text }: { id: string; text: string }) {
  const { name, otherNames } = splitTerm(text);
  return (
    <Tappable
      leadsAway
      testID="glossary-row"
      aria-label={text}
      onPress={useOpenTerm(id)}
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
});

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

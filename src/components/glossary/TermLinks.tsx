import BookOpen from 'lucide-react-native/icons/book-open';
import { StyleSheet } from 'react-native';

import { nameOfTerm } from '../../data/glossary';
import { useWording } from '../../i18n/wording';
import { colors, radius, space } from '../../theme';
import { Row } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useOpenTerm } from './useOpenTerm';

function TermLink({ id }: { id: string }) {
  const { language } = useWording();
  return (
    <Tappable
      leadsAway
      role="link"
      testID={`term-${id}`}
      onPress={useOpenTerm(id)}
      style={styles.link}
    >
      <BookOpen size={18} color={colors.secondaryText} />
      <Text>{nameOfTerm(id, language)}</Text>
    </Tappable>
  );
}

export function TermLinks({ ids }: { ids: string[] }) {
  return (
    <Row gap="xs" style={styles.links}>
      {ids.map((id) => (
        <TermLink key={id} id={id} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap' },
  link: {
    alignItems: 'center',
    borderColor: colors.outline,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
});

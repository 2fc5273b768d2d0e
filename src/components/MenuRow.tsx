import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, radius, size, space } from '../theme';
import { IconDisc } from './IconDisc';
import { fill } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface MenuRowProps {
  icon: LucideIcon;
  title: string;
  caption: string;
  onPress: () => void;
  destructive?: boolean;
  testID: string;
}

export function MenuRow({ icon, title, caption, onPress, destructive, testID }: MenuRowProps) {
  const color = destructive ? colors.error : undefined;
  return (
    <Tappable
      leadsAway
      accessibilityHint={caption}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      <IconDisc icon={icon} color={color} />
      <View style={fill}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        <Text variant="caption" quiet aria-hidden>
          {caption}
        </Text>
      </View>
      <ChevronRight size={18} color={colors.secondaryText} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    backgroundColor: colors.menuRow,
    borderRadius: radius.field,
    flexDirection: 'row',
    gap: space.md,
    minHeight: size.menuRow,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';
import { useLargeText } from './platform/useLargeText';

interface IconDiscProps {
  icon: LucideIcon;
  color?: string;
}

export function IconDisc({ icon: Icon, color = colors.text }: IconDiscProps) {
  if (useLargeText()) return null;
  return (
    <View style={styles.disc}>
      <Icon size={18} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    backgroundColor: colors.iconDisc,
    borderRadius: radius.pill,
    height: 40,
    justifyContent: 'center',
    width: 40,
  },
});

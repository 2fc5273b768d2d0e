import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, radius } from '../theme';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
  icon: LucideIcon;
  label: string;
  quiet?: boolean;
}

export function IconButton({ icon: Icon, label, quiet, style, ...rest }: IconButtonProps) {
  return (
    <Tappable leadsAway aria-label={label} {...rest} style={[styles.button, style]}>
      <Icon size={quiet ? 18 : 22} color={quiet ? colors.secondaryText : colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radius.pill, justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';

import type { Band } from '../../domain/bands';
import { useWording } from '../../i18n/wording';
import { bandColors, colors, radius, space } from '../../theme';
import { Text } from '../Text';

export function BandPill({ band, testID }: { band: Band; testID: string }) {
  const { t } = useWording();
  return (
    <View style={[styles.pill, { backgroundColor: bandColors[band] }]}>
      <Text variant="label" color={colors.textOnLight} testID={testID}>
        {t(`band.${band}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.pill, paddingHorizontal: space.md, paddingVertical: space.xs },
});

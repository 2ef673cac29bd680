import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { RADII, useColors } from '../../theme/theme';

export function CodeBox({ code, variant }: { code: string; variant: 'label' | 'heading' }) {
  return (
    <View style={[styles.box, { backgroundColor: useColors().surfaceMuted }]}>
      <Text selectable variant={variant} align="center" style={styles.code}>
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: 10, borderRadius: RADII.tile },
  code: { letterSpacing: 0.6 },
});

import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { RADII, useColors } from '../../theme/theme';

export function CodeBox({ code }: { code: string }) {
  return (
    <View style={[styles.box, { backgroundColor: useColors().surfaceMuted }]}>
      <Text selectable variant="button" align="center">
        {code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { paddingVertical: 11, paddingHorizontal: 4, borderRadius: RADII.tile },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { LAYOUT, RADII, SPACING, useColors } from '../theme/theme';

/** The rounded area that a camera preview fills. */
export function CameraFrame({ children }: PropsWithChildren) {
  return (
    <View style={[LAYOUT.fill, styles.frame, { backgroundColor: useColors().mediaBackground }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.small,
    borderRadius: RADII.tabBar,
  },
});

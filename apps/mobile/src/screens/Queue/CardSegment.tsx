import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/Card';
import { RADII, SPACING, useColors } from '../../theme/theme';
import type { JobItem } from './queueItems';

/** One row's share of a card. A virtualized list cannot wrap its rows in one view. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<Pick<JobItem, 'isFirst' | 'isLast'>>) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.surface, borderColor: colors.divider },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider inset={SPACING.card} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden', borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    marginBottom: SPACING.small,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});

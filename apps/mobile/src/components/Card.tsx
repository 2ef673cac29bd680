import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADII, SPACING, useColors } from '../theme/theme';

export function useCardStyle(): ViewStyle {
  const colors = useColors();
  return {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  };
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), styles.card, style]} {...props} />;
}

/** A card whose first child is a `Row`, which brings its own vertical padding. */
export function HeaderCard({ children }: PropsWithChildren) {
  return <Card style={styles.headerCard}>{children}</Card>;
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <View style={[useCardStyle(), styles.list]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider({ inset = 0 }: { inset?: number }) {
  return (
    <View style={{ height: 1, marginHorizontal: inset, backgroundColor: useColors().divider }} />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.card, gap: SPACING.gap },
  headerCard: { gap: 0, paddingTop: 3 },
  list: { paddingHorizontal: SPACING.card },
});

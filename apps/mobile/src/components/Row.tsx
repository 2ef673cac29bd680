import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, LAYOUT, SIZES, useHasLargeText } from '../theme/theme';
import { Icon } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  titleColor?: ColorName;
  titleLineCount?: number;
  subtitle?: string;
  subtitleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDense?: boolean;
}

export function Row({
  title,
  titleColor,
  titleLineCount,
  subtitle,
  subtitleColor = 'textMuted',
  leading,
  trailing,
  isDense,
}: RowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[LAYOUT.row, isDense ? styles.denseRow : styles.row, hasLargeText && LAYOUT.wrap]}>
      {leading}
      <View style={[LAYOUT.fill, hasLargeText && styles.largeText]}>
        <Text variant="label" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? <Caption color={subtitleColor}>{subtitle}</Caption> : null}
      </View>
      {trailing}
    </View>
  );
}

export function LinkRow({
  onPress,
  value,
  trailing,
  ...props
}: RowProps & { value?: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress}>
      <Row
        {...props}
        trailing={
          <View style={styles.trailing}>
            {trailing}
            {value !== undefined && <Text color="textMuted">{value}</Text>}
            <Icon name="chevron-right" color="textMuted" />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.button, paddingVertical: 11 },
  denseRow: { minHeight: SIZES.touchTarget, paddingVertical: 6 },
  largeText: { minWidth: '60%' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

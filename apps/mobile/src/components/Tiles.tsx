import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { type ColorName, LAYOUT, RADII, useColors, useHasLargeText } from '../theme/theme';
import { Caption, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export function TileRow(props: ViewProps) {
  return <View style={[LAYOUT.columns, LAYOUT.wrap]} {...props} />;
}

/** Tiles share a row equally. With large text each takes the width of its content, and they wrap. */
export function Tile({ style, ...props }: TouchableProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const backgroundColor = props.disabled ? colors.surfaceMuted : colors.surface;
  return (
    <Touchable
      style={[
        LAYOUT.center,
        hasLargeText ? styles.contentWidth : LAYOUT.fill,
        styles.tile,
        { backgroundColor, borderColor: colors.divider },
        style,
      ]}
      {...props}
    />
  );
}

export function StatTile({ value, label }: { value: string; label: string }) {
  return (
    <View
      accessible
      style={[styles.contentWidth, styles.stat, { backgroundColor: useColors().surfaceMuted }]}
    >
      <Text variant="heading">{value}</Text>
      <Caption>{label}</Caption>
    </View>
  );
}

interface OptionTilesProps<Value> {
  options: {
    value: Value;
    label: string;
    caption?: string;
    isDisabled?: boolean;
    renderGlyph?(color: ColorName): ReactNode;
  }[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

export function OptionTiles<Value extends string | number>({
  options,
  selectedValue,
  onSelect,
}: OptionTilesProps<Value>) {
  const colors = useColors();
  return (
    <TileRow role="radiogroup">
      {options.map(({ value, label, caption, isDisabled, renderGlyph }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'primary' : 'text';
        return (
          <Tile
            key={value}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(value)}
            style={
              isSelected && { backgroundColor: colors.primarySoft, borderColor: colors.primary }
            }
          >
            {renderGlyph?.(color)}
            <Text variant="captionStrong" color={isDisabled ? 'textMuted' : color} align="center">
              {label}
            </Text>
            {caption && (
              <Text variant="smallRegular" color="textMuted" align="center">
                {caption}
              </Text>
            )}
          </Tile>
        );
      })}
    </TileRow>
  );
}

const styles = StyleSheet.create({
  contentWidth: { flexGrow: 1, maxWidth: '100%' },
  tile: {
    gap: 1,
    paddingHorizontal: 3,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADII.input,
  },
  stat: { padding: 10, borderRadius: RADII.tile },
});

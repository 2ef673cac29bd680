import { StyleSheet, View } from 'react-native';

import { LAYOUT, MAX_FIXED_FONT_SCALE, RADII, useColors } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TAB_ROLE, Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value | undefined;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const selectedStyle = {
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  };
  return (
    <View role="tablist" style={[styles.segments, { backgroundColor: colors.surfaceMuted }]}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'onSurfaceRaised' : 'textMuted';
        return (
          <Touchable
            key={value}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View
              style={[styles.segmentContent, !icon && LAYOUT.center, isSelected && selectedStyle]}
            >
              {icon && <Icon name={icon} size={20} color={color} />}
              <Text
                variant={icon ? 'small' : 'captionStrong'}
                color={color}
                align="center"
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {/* The zero-width space lets a label wrap after its arrow. */}
                {label.replace('→', '→\u200b')}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderRadius: RADII.input, paddingHorizontal: 3 },
  segment: { flex: 1, paddingVertical: 3 },
  segmentContent: {
    alignItems: 'center',
    flexGrow: 1,
    gap: 2,
    paddingVertical: 7,
    paddingHorizontal: 2,
    borderRadius: RADII.input - 3,
  },
});

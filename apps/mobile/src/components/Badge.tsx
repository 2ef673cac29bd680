import { StyleSheet, View } from 'react-native';

import { MAX_FIXED_FONT_SCALE, RADII, type Tone, TONES, useColors } from '../theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  tone,
  accessibilityLabel,
}: {
  label: string;
  tone: Tone;
  accessibilityLabel?: string;
}) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Text
        aria-label={accessibilityLabel}
        variant="smallStrong"
        color={foreground}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

/** A label in the lower left corner of a picture. */
export function PictureBadge({ label, icon }: { label?: string; icon?: IconName }) {
  return (
    <View style={[styles.pictureBadge, { backgroundColor: useColors().scrim }]}>
      {icon && <Icon name={icon} size={13} color="onScrim" />}
      {label && (
        <Text
          variant="small"
          color="onScrim"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.pictureLabel}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 26,
    alignItems: 'center',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: RADII.pill,
  },
  pictureBadge: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 8,
  },
  pictureLabel: { flexShrink: 1 },
});

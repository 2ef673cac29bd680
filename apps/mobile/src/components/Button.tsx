import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  LAYOUT,
  MAX_FIXED_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TONES,
  useColors,
} from '../theme/theme';
import { Icon, type IconName, Spinner } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress(): void;
}

const BUTTON_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.primary,
  danger: TONES.danger,
  plain: { foreground: 'text', background: 'surface' },
} as const;

interface ButtonProps extends Action {
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  /** A pill, for headers and rows. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps) {
  const { foreground, background } = isDisabled ? TONES.neutral : BUTTON_COLORS[variant];
  const colors = useColors();
  const backgroundColor = colors[background];
  const borderColor = isDisabled ? colors.border : backgroundColor;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        LAYOUT.tightRow,
        LAYOUT.center,
        isCompact ? styles.pill : styles.button,
        { backgroundColor, borderColor, borderWidth: StyleSheet.hairlineWidth },
      ]}
    >
      {isBusy ? (
        <Spinner color={foreground} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 17 : 22} color={foreground} />
      )}
      <Text
        variant={isCompact ? 'captionStrong' : 'button'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_FIXED_FONT_SCALE : undefined}
        style={LAYOUT.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side. They wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={[LAYOUT.columns, LAYOUT.wrap]}>
      {Children.map(children, (child) => (
        <View style={styles.buttonCell}>{child}</View>
      ))}
    </View>
  );
}

export function TextButton({ label, onPress, color = 'primary' }: Action & { color?: ColorName }) {
  return (
    <Touchable onPress={onPress} style={styles.textButton}>
      <Text variant="captionStrong" color={color} align="right">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color,
  background,
  isDisabled,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        LAYOUT.center,
        styles.iconButton,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.small,
  },
  pill: { borderRadius: RADII.pill, paddingHorizontal: SPACING.card, gap: 5 },
  buttonCell: { flexGrow: 1, minWidth: '40%' },
  textButton: { justifyContent: 'center' },
  iconButton: { borderRadius: RADII.pill },
  disabled: { opacity: 0.35 },
});

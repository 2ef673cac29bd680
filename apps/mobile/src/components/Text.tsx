import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  View,
  type ViewProps,
} from 'react-native';

import { type ColorName, MAX_FIXED_FONT_SCALE, TYPOGRAPHY, useColors } from '../theme/theme';

const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** An area that does not scroll. Its text grows less, which leaves room for the content. */
export function FixedArea(props: ViewProps) {
  return (
    <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
      <View {...props} />
    </MaxFontScaleContext>
  );
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textMuted" {...props} />;
}

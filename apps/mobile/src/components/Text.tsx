import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, TYPOGRAPHY, useColors } from '../theme/theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps) {
  return <Text variant="caption" color="textMuted" {...props} />;
}

import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, type Ref, useId } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { t } from '../i18n';
import { LAYOUT, SIZES, SPACING, useColors } from '../theme/theme';
import { IconButton } from './Button';
import { FixedArea, Text } from './Text';

interface ScreenProps extends PropsWithChildren {
  /** A screen without a title has no header. */
  title?: string;
  /** A main tab has a large title and no back button, and the tab bar handles its bottom inset. */
  isTab?: boolean;
  headerRight?: ReactNode;
}

/** The scaffold of every screen: background, safe area, header and keyboard avoidance. */
export function Screen({ title, isTab, headerRight, children }: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const paddingBottom = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={LAYOUT.fill}
    >
      <Backdrop />
      <View style={[LAYOUT.fill, { paddingTop: insets.top, paddingBottom }]}>
        {title !== undefined && (
          <FixedArea style={[LAYOUT.tightRow, styles.header, isTab && LAYOUT.gutter]}>
            {!isTab && (
              <IconButton
                icon="chevron-left"
                accessibilityLabel={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
            <Text
              role="heading"
              variant={isTab ? 'title' : 'heading'}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={LAYOUT.fill}
            >
              {title}
            </Text>
            {headerRight}
          </FixedArea>
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScreenContent(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={LAYOUT.fill}
      contentContainerStyle={[LAYOUT.listContent, LAYOUT.stack, styles.content]}
      {...props}
    />
  );
}

/** Holds the main buttons below the content, and above the keyboard. */
export function ScreenFooter({ children }: PropsWithChildren) {
  return <FixedArea style={[LAYOUT.listContent, styles.footer]}>{children}</FixedArea>;
}

/** The whole bottom edge has the last color, which the tab bar continues. */
function Backdrop() {
  const colors = useColors();
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0.25" y2="0.9">
          <Stop offset="0" stopColor={colors.backgroundStart} />
          <Stop offset="0.5" stopColor={colors.background} />
          <Stop offset="1" stopColor={colors.backgroundEnd} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.touchTarget + 20, paddingHorizontal: SPACING.small },
  content: { flexGrow: 1 },
  footer: { gap: 10, paddingTop: SPACING.small },
});

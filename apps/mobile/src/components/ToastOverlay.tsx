import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '../hooks/useApp';
import { useSession } from '../hooks/useStores';
import { RADII, SPACING, TONES, useColors } from '../theme/theme';
import { Banner } from './Banner';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = { success: 2500, danger: 7000 };
// Clears the tab bar, or a footer with one button.
const BOTTOM_OFFSET = 84;

export function ToastOverlay() {
  const { session } = useApp().stores;
  const toast = useSession((state) => state.toast);
  const insets = useSafeAreaInsets();
  const colors = useColors();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => session.setState({ toast: undefined }),
      DISPLAY_DURATION_MS[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [session, toast]);

  if (!toast) return null;
  return (
    <Touchable
      onPress={() => session.setState({ toast: undefined })}
      style={[
        styles.toast,
        {
          bottom: insets.bottom + BOTTOM_OFFSET,
          borderColor: colors[TONES[toast.tone].foreground],
        },
      ]}
    >
      <Banner {...toast} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    borderWidth: 1,
    borderRadius: RADII.input + 1,
  },
});

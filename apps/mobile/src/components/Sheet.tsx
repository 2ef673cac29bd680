import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAsyncAction } from '../hooks/useAsyncAction';
import { t } from '../i18n';
import { LAYOUT, SPACING, useColors } from '../theme/theme';
import { ErrorBanner } from './Banner';
import { Button, IconButton } from './Button';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  message?: string;
  onClose(): void;
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({ title, message, onClose, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[LAYOUT.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[LAYOUT.fill, { minHeight: insets.top + SPACING.gap }]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={[LAYOUT.row, styles.header]}>
            <Text role="heading" variant="heading" numberOfLines={2} style={LAYOUT.fill}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textMuted"
              accessibilityLabel={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[LAYOUT.listContent, LAYOUT.stack]}
          >
            {message && <Text color="textMuted">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps extends SheetProps {
  confirmLabel: string;
  /** The sheet shows a rejection, and the caller closes it on success. */
  onConfirm(): Promise<unknown>;
}

export function ConfirmSheet({ confirmLabel, onConfirm, children, ...props }: ConfirmSheetProps) {
  const confirmation = useAsyncAction(onConfirm);
  return (
    <Sheet {...props} onClose={() => !confirmation.isRunning && props.onClose()}>
      {children}
      <ErrorBanner error={confirmation.error} />
      <Button
        variant="danger"
        label={confirmLabel}
        isBusy={confirmation.isRunning}
        onPress={confirmation.run}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={confirmation.isRunning}
        onPress={props.onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 26, borderTopRightRadius: 26 },
  header: {
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.small,
    paddingTop: SPACING.gap,
    paddingBottom: 4,
  },
});

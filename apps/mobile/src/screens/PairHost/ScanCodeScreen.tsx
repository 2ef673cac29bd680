import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CameraFrame } from '../../components/CameraFrame';
import { Screen, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { pairHostByCode } from '../../services/pairing';
import { LAYOUT, useColors } from '../../theme/theme';
import { PairingErrorBanner } from './PairingErrorBanner';
import { usePairing } from './usePairing';

export function ScanCodeScreen({ navigation, route }: ScreenProps<'ScanCode'>) {
  const app = useApp();
  const { CodeScanner } = app.device;
  const isActive = useIsScreenActive();
  // The scanner reports a code on every frame, and each handshake uses one of the PIN's attempts.
  const attemptedText = useRef<string>(undefined);
  const pairing = usePairing((text: string) => {
    attemptedText.current = text;
    return pairHostByCode(app, text);
  });

  function handleCode(text: string) {
    if (text !== attemptedText.current) void pairing.run(text);
  }

  function resetScan() {
    attemptedText.current = undefined;
    pairing.clearError();
  }

  return (
    <Screen title={t('pairing.scan')}>
      <CameraFrame>
        <CodeScanner
          isActive={isActive}
          onCodeScanned={handleCode}
          onError={() =>
            navigation.replace('ManualPairing', { ...route.params, cameraProblem: 'unavailable' })
          }
        />
        <View style={[StyleSheet.absoluteFill, LAYOUT.center]}>
          <View style={[styles.viewfinder, { borderColor: useColors().onScrim }]} />
        </View>
      </CameraFrame>
      <ScreenFooter>
        <PairingErrorBanner error={pairing.error} />
        {pairing.error ? (
          <Button label={t('pairing.scanAgain')} onPress={resetScan} />
        ) : (
          <Text color="textMuted" align="center">
            {t(pairing.isRunning ? 'pairing.pairing' : 'pairing.scanHint')}
          </Text>
        )}
        <Button
          variant="secondary"
          label={t('pairing.manual')}
          onPress={() => navigation.replace('ManualPairing', route.params)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { width: '72%', aspectRatio: 1, borderWidth: 3, borderRadius: 28 },
});

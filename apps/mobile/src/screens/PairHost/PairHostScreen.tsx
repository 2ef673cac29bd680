import { View } from 'react-native';

import { BrandBanner } from '../../components/BrandBanner';
import { Button } from '../../components/Button';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Requirements } from './Requirements';
import { SetupSteps } from './SetupSteps';

export function PairHostScreen({ navigation, route }: ScreenProps<'PairHost'>) {
  const { permissions } = useApp().device;
  const baseUrl = route.params?.baseUrl;
  const isFirstScreen = navigation.getState().routes[0]?.key === route.key;

  async function openScanner() {
    if (await permissions.requestPermission('camera')) navigation.navigate('ScanCode', { baseUrl });
    else navigation.navigate('ManualPairing', { baseUrl, cameraProblem: 'declined' });
  }

  return (
    <Screen title={isFirstScreen ? undefined : t('pairing.title')}>
      <ScreenContent>
        {isFirstScreen && (
          <>
            <BrandBanner />
            <View>
              <Text role="heading" variant="title">
                {t('pairing.headline')}
              </Text>
              <Text color="textMuted">{t('pairing.introduction')}</Text>
            </View>
          </>
        )}
        <SetupSteps />
        <Requirements />
      </ScreenContent>
      <ScreenFooter>
        <Button icon="qrcode-scan" label={t('pairing.scan')} onPress={openScanner} />
        <Button
          variant="secondary"
          label={t('pairing.manual')}
          onPress={() => navigation.navigate('ManualPairing', { baseUrl })}
        />
      </ScreenFooter>
    </Screen>
  );
}

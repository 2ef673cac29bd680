import { formatSecurityCode, PIN_LENGTH } from '@nearbrush/protocol';
import { useRef, useState } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { AddressFields } from '../../components/AddressFields';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeaderCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAddressForm } from '../../hooks/useAddressForm';
import { useApp } from '../../hooks/useApp';
import { useOpenSettingsAction } from '../../hooks/usePermission';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import type { Endpoint } from '../../services/hostTransport';
import { pairHost } from '../../services/pairing';
import { getErrorCode } from '../../utils/appError';
import { CodeBox } from './CodeBox';
import { PairingErrorBanner } from './PairingErrorBanner';
import { PinInput } from './PinInput';
import { useHostLookup } from './useHostLookup';
import { usePairing } from './usePairing';

export function ManualPairingScreen({ route }: ScreenProps<'ManualPairing'>) {
  const { baseUrl, cameraProblem } = route.params;
  const app = useApp();
  const settingsAction = useOpenSettingsAction();
  const addressForm = useAddressForm(baseUrl);
  const { endpoint, ...lookup } = useHostLookup(addressForm.baseUrl);
  const scrollView = useRef<ScrollView>(null);
  const [pin, setPin] = useState('');
  const pairing = usePairing((shownEndpoint: Endpoint) => {
    Keyboard.dismiss();
    return pairHost(app, shownEndpoint, pin);
  });

  function findHost() {
    addressForm.commitFields();
    lookup.repeatLookup();
  }

  // On a small screen, the host card pushes the PIN and its error out of view.
  function scrollToPin() {
    if (endpoint) scrollView.current?.scrollToEnd();
  }

  function editPin(nextPin: string) {
    setPin(nextPin);
    pairing.clearError();
  }

  return (
    <Screen title={t('pairing.manual')}>
      <ScreenContent ref={scrollView} onContentSizeChange={scrollToPin}>
        {cameraProblem && (
          <Banner
            tone="warning"
            icon="camera-off-outline"
            title={t(`pairing.camera.${cameraProblem}.title`)}
            detail={t(`pairing.camera.${cameraProblem}.detail`)}
            action={cameraProblem === 'declined' ? settingsAction : undefined}
          />
        )}
        <Text color="textMuted">{t('pairing.manualHint')}</Text>
        <AddressFields form={addressForm} onEdit={pairing.clearError} />
        <PairingErrorBanner error={lookup.error} />
        {endpoint && (
          <HeaderCard>
            <Row
              leading={<IconTile name="monitor" />}
              title={t('pairing.found')}
              subtitle={t('pairing.compareCode')}
            />
            <CodeBox code={formatSecurityCode(endpoint.certificateSha256)} />
          </HeaderCard>
        )}
        <PinInput
          pin={pin}
          onChange={editPin}
          isRejected={['pin_rejected', 'pin_expired'].includes(getErrorCode(pairing.error))}
        />
        <PairingErrorBanner error={pairing.error} />
      </ScreenContent>
      <ScreenFooter>
        {/* Separate keys: a press that began on Find host must not end on Pair. */}
        {endpoint ? (
          <Button
            key="pair"
            label={t('pairing.pair')}
            isDisabled={pin.length < PIN_LENGTH}
            isBusy={pairing.isRunning}
            onPress={() => pairing.run(endpoint)}
          />
        ) : (
          <Button
            key="find"
            label={t(lookup.isRunning ? 'pairing.searching' : 'pairing.find')}
            isBusy={lookup.isRunning}
            onPress={findHost}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}

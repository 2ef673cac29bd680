import { formatSecurityCode, LIMITS } from '@nearbrush/protocol';
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { AddressFields } from '../../components/AddressFields';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { LinkRow, Row } from '../../components/Row';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { ConfirmSheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useAddressForm } from '../../hooks/useAddressForm';
import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHost } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { activateHost, editHost } from '../../services/hosts';
import type { Host } from '../../stores/records';
import { OS_ICONS } from '../../theme/symbols';
import { ForgetHostButton } from './ForgetHostButton';

export function HostEditorScreen({ navigation, route }: ScreenProps<'HostEditor'>) {
  const host = useHost(route.params.hostId);
  const isForgotten = !host;
  useEffect(() => {
    if (isForgotten) navigation.goBack();
  }, [navigation, isForgotten]);

  return <Screen title={t('settings.editor.title')}>{host && <HostForm host={host} />}</Screen>;
}

function HostForm({ host }: { host: Host }) {
  const app = useApp();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [nameText, setNameText] = useState(host.name);
  const name = nameText.trim();
  const addressForm = useAddressForm(host.baseUrl);
  const isEdited = name !== host.name || addressForm.baseUrl !== host.baseUrl;

  const save = useAsyncAction(async () => {
    const baseUrl = addressForm.commitFields();
    if (!baseUrl) return;
    await editHost(app, host, { name, baseUrl });
    showToast({ tone: 'success', title: t('settings.editor.saved') });
  });

  return (
    <>
      <ScreenContent>
        <TextField
          label={t('settings.editor.name')}
          value={nameText}
          onChangeText={setNameText}
          maxLength={LIMITS.maxNameLength}
          errorMessage={name ? undefined : t('settings.editor.nameMissing')}
          autoCorrect={false}
          enterKeyHint="done"
        />
        <AddressFields form={addressForm} onEdit={save.clearError} />
        <ErrorBanner error={save.error} />
        <ListCard>
          <LinkRow
            leading={<IconTile name={OS_ICONS[host.os]} />}
            title={t('host.title')}
            subtitle={host.gpuName}
            onPress={() => navigation.navigate('HostStatus', { hostId: host.id })}
          />
          <Row
            leading={<IconTile name="lock-outline" tone="success" />}
            title={t('settings.editor.securityCode')}
            subtitle={formatSecurityCode(host.certificateSha256)}
          />
        </ListCard>
        {!host.isActive && (
          <Button
            variant="secondary"
            icon="swap-horizontal"
            label={t('settings.editor.activate')}
            onPress={() => activateHost(app, host.id)}
          />
        )}
        <ForgetHostButton host={host} />
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isDisabled={!isEdited || !name}
          isBusy={save.isRunning}
          onPress={save.run}
        />
      </ScreenFooter>
      <DiscardGuard isEdited={isEdited} />
    </>
  );
}

/** Asks before the screen closes with unsaved text. */
function DiscardGuard({ isEdited }: { isEdited: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEdited, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('settings.editor.discardTitle')}
      message={t('settings.editor.discardMessage')}
      confirmLabel={t('settings.editor.discard')}
      onConfirm={async () => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}

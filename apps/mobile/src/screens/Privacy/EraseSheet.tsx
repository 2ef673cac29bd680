import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { RemainingDataBanner } from '../../components/RemainingDataBanner';
import { ConfirmSheet } from '../../components/Sheet';
import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { eraseEverything } from '../../services/unpairing';
import type { Host } from '../../stores/records';

export function EraseSheet({ onClose }: { onClose(): void }) {
  const app = useApp();
  const navigation = useNavigation();
  const [unreachableHosts, setUnreachableHosts] = useState<Host[]>([]);

  async function confirmErasure() {
    const remainingHosts = await eraseEverything(app, unreachableHosts);
    if (remainingHosts.length > 0) return setUnreachableHosts(remainingHosts);
    onClose();
    navigation.reset({ index: 0, routes: [{ name: 'PairHost' }] });
  }

  return (
    <ConfirmSheet
      title={t('privacy.erase.title')}
      message={t('privacy.erase.message')}
      confirmLabel={t(
        unreachableHosts.length > 0 ? 'privacy.erase.confirmAnyway' : 'privacy.erase.confirm',
      )}
      onConfirm={confirmErasure}
      onClose={onClose}
    >
      {unreachableHosts.map((host) => (
        <RemainingDataBanner key={host.id} host={host} />
      ))}
    </ConfirmSheet>
  );
}

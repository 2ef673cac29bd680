import { useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RemainingDataBanner } from '../../components/RemainingDataBanner';
import { ConfirmSheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n';
import { forgetHost, type ForgetWarning } from '../../services/unpairing';
import { listUnfinishedJobs } from '../../stores/jobs';
import type { Host } from '../../stores/records';

export function ForgetHostButton({ host }: { host: Host }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="link-off"
        label={t('settings.forget.action')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ForgetHostSheet host={host} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ForgetHostSheet({ host, onClose }: { host: Host; onClose(): void }) {
  const app = useApp();
  const unfinishedCount = useStore(
    app.stores.jobs,
    () => listUnfinishedJobs(app.stores, host.id).length,
  );
  const [shouldPurge, setShouldPurge] = useState(false);
  const [warning, setWarning] = useState<ForgetWarning>();
  return (
    <ConfirmSheet
      title={t('settings.forget.title', { name: host.name })}
      message={t('settings.forget.message')}
      confirmLabel={t(warning ? 'settings.forget.confirmAnyway' : 'settings.forget.confirm')}
      onConfirm={() =>
        forgetHost(app, host.id, { shouldPurge, acceptedWarning: warning }).then(setWarning)
      }
      onClose={onClose}
    >
      <SwitchRow
        title={t('settings.forget.purge')}
        subtitle={t('settings.forget.purgeHint')}
        value={shouldPurge}
        onChange={setShouldPurge}
      />
      {unfinishedCount > 0 && (
        <Banner
          tone="warning"
          title={t('settings.forget.unfinishedJobs', { count: unfinishedCount })}
        />
      )}
      {warning?.isHostUnreachable && <RemainingDataBanner host={host} />}
      {warning && warning.lostAssetCount > 0 && (
        <Banner
          tone="danger"
          title={t('settings.forget.lost', { count: warning.lostAssetCount })}
          detail={t('settings.forget.lostDetail')}
        />
      )}
    </ConfirmSheet>
  );
}

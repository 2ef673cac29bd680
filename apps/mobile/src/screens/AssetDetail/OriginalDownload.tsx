import { useEffect, useState } from 'react';

import { Banner, ErrorBanner } from '../../components/Banner';
import { useApp } from '../../hooks/useApp';
import { useConnectionState, useHost } from '../../hooks/useStores';
import { t } from '../../i18n';
import { getFailureState } from '../../stores/connections';
import type { Asset } from '../../stores/records';

/** Downloads the original while it is mounted, again after a reconnection, and reports the state. */
export function OriginalDownload({ asset }: { asset: Asset }) {
  const { downloader } = useApp();
  const host = useHost(asset.hostId);
  const connectionState = useConnectionState(asset.hostId);
  const [error, setError] = useState<unknown>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    downloader.ensureOriginal(asset).catch(setError);
    return () => setError(undefined);
  }, [downloader, asset, connectionState, attemptCount]);

  const retryAction = {
    label: t('common.retry'),
    onPress: () => setAttemptCount(attemptCount + 1),
  };
  if (!error)
    return <Banner tone="primary" icon="tray-arrow-down" title={t('assetDetail.downloading')} />;
  if (!host || getFailureState(error) !== 'offline')
    return <ErrorBanner error={error} action={host && retryAction} />;
  return (
    <Banner
      tone="warning"
      icon="lan-disconnect"
      title={t('gallery.onHost', { name: host.name })}
      detail={t('assetDetail.waitingForHost')}
      action={retryAction}
    />
  );
}

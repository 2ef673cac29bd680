import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { useApp } from '../hooks/useApp';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useIsViewportShort } from '../hooks/useIsViewportShort';
import { useConnection, useConnectionState, useLastSeen, useSession } from '../hooks/useStores';
import { t } from '../i18n';
import { getErrorMessage } from '../i18n/errorText';
import type { Host } from '../stores/records';
import { LAYOUT } from '../theme/theme';
import { Banner } from './Banner';
import type { Action } from './Button';
import { FixedArea } from './Text';

interface StatusBannersProps {
  host: Host | undefined;
  /** Says what this screen shows while the host is offline. */
  offlineHint: string;
}

/** Problems with the connection, the host's engine and the phone's storage, below a screen's header. */
export function StatusBanners({ host, offlineHint }: StatusBannersProps) {
  const { poller, stores } = useApp();
  const hasStorageFailed = useSession(
    (session) => session.hasRecordWriteFailed || session.hasFileWriteFailed,
  );
  const retry = useAsyncAction(() =>
    Promise.all([stores.flushWrites(), host && poller.refreshHost(host.id)]),
  );
  const retryAction = {
    label: t(retry.isRunning ? 'common.retrying' : 'common.retry'),
    onPress: retry.run,
  };
  if (useIsViewportShort()) return null;
  return (
    <>
      {host && <HostBanner host={host} offlineHint={offlineHint} retryAction={retryAction} />}
      {hasStorageFailed && (
        <BannerSlot>
          <Banner
            tone="danger"
            title={t('errors.file_error.title')}
            detail={t('errors.file_error.detail')}
            action={retryAction}
          />
        </BannerSlot>
      )}
    </>
  );
}

function HostBanner({
  host,
  offlineHint,
  retryAction,
}: {
  host: Host;
  offlineHint: string;
  retryAction: Action;
}) {
  const navigation = useNavigation();
  const state = useConnectionState(host.id);
  const engineState = useConnection(host.id, (connection) => connection.engineState ?? 'ready');
  const errorCode = useConnection(host.id, (connection) => connection.errorCode);
  const timeAgo = useLastSeen(host);
  const problem = state === 'online' ? engineState : state;
  if (problem === 'connecting' || problem === 'ready') return null;

  if (problem === 'offline') {
    // The certificate proves that this is the bridge, so an unreadable answer means another version.
    const detail = errorCode
      ? getErrorMessage(errorCode === 'invalid_response' ? 'protocol_mismatch' : errorCode)
      : t('host.banner.offlineDetail', { timeAgo, hint: offlineHint });
    return (
      <BannerSlot>
        <Banner
          tone="warning"
          icon="lan-disconnect"
          title={t('host.banner.offline')}
          detail={detail}
          action={retryAction}
        />
      </BannerSlot>
    );
  }
  const pairAction = {
    label: t('host.pairAgain'),
    onPress: () => navigation.navigate('PairHost', { baseUrl: host.baseUrl }),
  };
  return (
    <BannerSlot>
      <Banner
        tone={problem === 'starting' ? 'primary' : 'danger'}
        title={t(`host.banner.${problem}.title`, { name: host.name })}
        detail={t(`host.banner.${problem}.detail`, { name: host.name })}
        action={state === 'online' ? undefined : pairAction}
      />
    </BannerSlot>
  );
}

function BannerSlot({ children }: PropsWithChildren) {
  return <FixedArea style={LAYOUT.listContent}>{children}</FixedArea>;
}

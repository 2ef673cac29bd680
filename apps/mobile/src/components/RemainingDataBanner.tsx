import { useConnectionState } from '../hooks/useStores';
import { t } from '../i18n';
import type { Host } from '../stores/records';
import { Banner } from './Banner';

/** Says what stays on a host that cannot be reached, and how to erase it there. */
export function RemainingDataBanner({ host }: { host: Host }) {
  const isRevoked = useConnectionState(host.id) === 'unauthorized';
  return (
    <Banner
      tone="warning"
      icon="lan-disconnect"
      title={t(isRevoked ? 'privacy.unreachable.revokedTitle' : 'privacy.unreachable.title', {
        name: host.name,
      })}
      detail={t('privacy.unreachable.detail')}
    />
  );
}

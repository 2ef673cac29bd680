import { useNavigation } from '@react-navigation/native';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { LinkRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { useApp } from '../../hooks/useApp';
import { useConnectionState, useLastSeen, useRecords } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Host } from '../../stores/records';
import { OS_ICONS } from '../../theme/symbols';

export function HostSection() {
  const navigation = useNavigation();
  const hosts = useRecords(useApp().stores.hosts);
  return (
    <Section title={t('settings.hosts')}>
      <ListCard>
        {hosts.map((host) => (
          <HostRow key={host.id} host={host} />
        ))}
        <LinkRow
          leading={<IconTile name="plus" />}
          title={t(hosts.length > 0 ? 'settings.pairAnother' : 'host.none.action')}
          titleColor="primary"
          onPress={() => navigation.navigate('PairHost')}
        />
      </ListCard>
    </Section>
  );
}

function HostRow({ host }: { host: Host }) {
  const navigation = useNavigation();
  const timeAgo = useLastSeen(host);
  // An inactive host is not polled, so its connection state may be out of date.
  const isOnline = useConnectionState(host.id) === 'online' && host.isActive;
  return (
    <LinkRow
      leading={<IconTile name={OS_ICONS[host.os]} />}
      title={host.name}
      subtitle={isOnline ? t('host.states.online') : t('host.lastSeen', { timeAgo })}
      trailing={host.isActive && <Badge tone="success" label={t('settings.active')} />}
      onPress={() => navigation.navigate('HostEditor', { hostId: host.id })}
    />
  );
}

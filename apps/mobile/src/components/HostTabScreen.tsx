import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useActiveHost } from '../hooks/useStores';
import { t } from '../i18n';
import type { Host } from '../stores/records';
import { EmptyState } from './EmptyState';
import { HostButton } from './HostButton';
import { Screen, ScreenContent } from './Screen';
import { StatusBanners } from './StatusBanners';

interface HostTabScreenProps {
  title: string;
  offlineHint: string;
  children(host: Host): ReactNode;
}

/** A main tab that works with the active host, and offers pairing when there is none. */
export function HostTabScreen({ title, offlineHint, children }: HostTabScreenProps) {
  const navigation = useNavigation();
  const host = useActiveHost();
  return (
    <Screen isTab title={title} headerRight={host && <HostButton host={host} />}>
      <StatusBanners host={host} offlineHint={offlineHint} />
      {host ? (
        children(host)
      ) : (
        <ScreenContent>
          <EmptyState
            icon="monitor"
            title={t('host.none.title')}
            detail={t('host.none.detail')}
            action={{
              label: t('host.none.action'),
              onPress: () => navigation.navigate('PairHost'),
            }}
          />
        </ScreenContent>
      )}
    </Screen>
  );
}

import { getHardwareWarnings } from '@nearbrush/protocol';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useApp } from '../../hooks/useApp';
import { useRefreshOnFocus } from '../../hooks/usePolling';
import { useHost } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { activateHost } from '../../services/hosts';
import { HardwareCard } from './HardwareCard';
import { ModeList } from './ModeList';
import { ModelList } from './ModelList';

export function HostStatusScreen({ navigation, route }: ScreenProps<'HostStatus'>) {
  const { hostId } = route.params;
  const app = useApp();
  const host = useHost(hostId);
  useRefreshOnFocus(hostId);

  function openCreate() {
    activateHost(app, hostId);
    navigation.popTo('Main', { screen: 'Create' });
  }

  if (!host) return null;
  return (
    <Screen title={t('host.title')}>
      <StatusBanners host={host} offlineHint={t('host.banner.statusHint')} />
      <ScreenContent>
        <HardwareCard host={host} />
        {getHardwareWarnings(host).map((warning) => (
          <Banner
            key={warning}
            tone="warning"
            title={t(`host.warnings.${warning}.title`)}
            detail={t(`host.warnings.${warning}.detail`)}
          />
        ))}
        <ModeList host={host} />
        <ModelList host={host} />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('host.start')} onPress={openCreate} />
      </ScreenFooter>
    </Screen>
  );
}

import { Badge } from '../../components/Badge';
import { HeaderCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { StatTile, TileRow } from '../../components/Tiles';
import { useConnectionState } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Host } from '../../stores/records';
import { CONNECTION_TONES, OS_ICONS } from '../../theme/symbols';
import { formatGigabytes, joinCaption } from '../../utils/format';

export function HardwareCard({ host }: { host: Host }) {
  const state = useConnectionState(host.id);
  return (
    <HeaderCard>
      <Row
        leading={<IconTile name={OS_ICONS[host.os]} />}
        title={host.name}
        subtitle={joinCaption(t(`host.os.${host.os}`), host.gpuName)}
        trailing={<Badge tone={CONNECTION_TONES[state]} label={t(`host.states.${state}`)} />}
      />
      <TileRow>
        <StatTile
          label={t('host.vram')}
          value={host.os === 'mac' ? t('host.sharedVram') : formatGigabytes(host.vramGb)}
        />
        <StatTile label={t('host.ram')} value={formatGigabytes(host.ramGb)} />
        <StatTile label={t('host.freeDisk')} value={formatGigabytes(host.freeDiskGb)} />
      </TileRow>
    </HeaderCard>
  );
}

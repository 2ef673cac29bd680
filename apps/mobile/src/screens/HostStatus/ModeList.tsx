import { type MediaType, type Mode, MODES } from '@nearbrush/protocol';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { type IconName, IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import type { Host } from '../../stores/records';
import { JOB_KIND_ICONS } from '../../theme/symbols';
import { joinCaption } from '../../utils/format';
import { describeModeRestriction } from '../../utils/modeRestriction';

const MODE_ICONS: Record<Mode, IconName> = {
  ultra: 'lightning-bolt',
  speed: 'speedometer',
  quality: 'diamond-stone',
};

export function ModeList({ host }: { host: Host }) {
  return (
    <Section title={t('host.modes')}>
      <ListCard>
        {MODES.map((mode) => (
          <ModeRow key={mode} host={host} mediaType="image" mode={mode} />
        ))}
        <ModeRow host={host} mediaType="video" mode="speed" />
      </ListCard>
    </Section>
  );
}

function ModeRow({ host, mediaType, mode }: { host: Host; mediaType: MediaType; mode: Mode }) {
  const isVideo = mediaType === 'video';
  const title = joinCaption(
    t(`host.mediaTypes.${mediaType}`),
    t(isVideo ? 'host.allModes' : `common.modes.${mode}`),
  );
  const restriction = describeModeRestriction(host, mediaType, mode);
  if (restriction) {
    return (
      <Row
        leading={<IconTile name="cancel" tone="neutral" />}
        title={title}
        titleColor="textMuted"
        subtitle={restriction}
      />
    );
  }
  return (
    <Row
      leading={<IconTile name={isVideo ? JOB_KIND_ICONS.i2v : MODE_ICONS[mode]} />}
      title={title}
      trailing={<Badge tone="success" label={t('host.ready')} />}
    />
  );
}

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import type { Host } from '../../stores/records';
import { findModel } from '../../utils/hostModels';
import { formatGigabytes, joinCaption } from '../../utils/format';

export function ModelList({ host }: { host: Host }) {
  const addOnWeights = findModel(host, 't2i', 'speed')?.loras.join(', ');
  return (
    <Section title={t('host.models')} hint={t('host.modelsHint')}>
      <ListCard>
        {host.models.map(({ key, name, sizeGb }) => {
          const role = t(`host.modelRoles.${key}`);
          const size = sizeGb ? formatGigabytes(sizeGb) : t('host.unknownSize');
          return (
            <Row
              key={key}
              isDense
              title={role}
              subtitle={name === role ? undefined : name}
              trailing={
                host.installedModels.includes(key) ? (
                  <Badge tone="success" label={t('host.installed')} />
                ) : (
                  <Badge tone="neutral" label={joinCaption(t('host.missing'), size)} />
                )
              }
            />
          );
        })}
        <Row title={t('host.addOnWeights')} subtitle={addOnWeights || t('host.noAddOnWeights')} />
        <Row title={t('host.upscaler')} subtitle={host.upscalerName ?? t('host.noUpscaler')} />
      </ListCard>
    </Section>
  );
}

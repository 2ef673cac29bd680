import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { t } from '../../i18n';

const PLATFORMS = [
  { key: 'windows', tone: 'success' },
  { key: 'mac', tone: 'success' },
  { key: 'linux', tone: 'warning' },
  { key: 'otherGpus', tone: 'danger' },
] as const;

export function Requirements() {
  return (
    <Section title={t('pairing.requirementsTitle')}>
      <ListCard>
        {PLATFORMS.map(({ key, tone }) => (
          <Row
            key={key}
            isDense
            title={t(`pairing.requirements.${key}.name`)}
            subtitle={t(`pairing.requirements.${key}.detail`)}
            trailing={<Badge tone={tone} label={t(`pairing.requirements.${key}.support`)} />}
          />
        ))}
      </ListCard>
    </Section>
  );
}

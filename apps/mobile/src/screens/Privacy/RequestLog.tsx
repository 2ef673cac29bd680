import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useStores';
import { t } from '../../i18n';
import { OS_ICONS } from '../../theme/symbols';
import { joinCaption } from '../../utils/format';

export function RequestLog() {
  const { stores } = useApp();
  const hosts = useRecords(stores.hosts);
  const entries = Object.entries(useStore(stores.requestLog));
  return (
    <Section title={t('privacy.requestLog')}>
      <ListCard>
        {entries.length === 0 && <Row title={t('privacy.noRequests')} titleColor="textMuted" />}
        {entries.map(([baseUrl, { requestCount, certificateSha256 }]) => {
          const host = hosts.find((candidate) =>
            certificateSha256
              ? candidate.certificateSha256 === certificateSha256
              : candidate.baseUrl === baseUrl,
          );
          return (
            <Row
              key={baseUrl}
              leading={
                host ? (
                  <IconTile name={OS_ICONS[host.os]} />
                ) : (
                  <IconTile name="magnify" tone="neutral" />
                )
              }
              title={host?.name ?? t('privacy.otherAddress')}
              subtitle={joinCaption(
                baseUrl.replace(/^\w+:\/\//, ''),
                t('privacy.requestCount', { count: requestCount }),
              )}
              trailing={
                <Badge
                  tone={host ? 'success' : 'neutral'}
                  label={t(host ? 'privacy.paired' : 'privacy.unpaired')}
                />
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';

import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeaderCard } from '../../components/Card';
import { JobProgress } from '../../components/JobProgress';
import { Row } from '../../components/Row';
import { ScreenFooter } from '../../components/Screen';
import { useOpenSettingsAction } from '../../hooks/usePermission';
import { useRunningJob } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Host } from '../../stores/records';
import type { useExport } from './useExport';

export function ExportFooter({
  exportFlow,
  host,
}: {
  exportFlow: ReturnType<typeof useExport>;
  host: Host | undefined;
}) {
  const { stage, savedCount, upscaleJobId } = exportFlow;
  const navigation = useNavigation();
  const settingsAction = useOpenSettingsAction();
  const runningJob = useRunningJob(host && { id: upscaleJobId, hostId: host.id });
  return (
    <ScreenFooter>
      {savedCount > 0 && <Banner tone="success" title={t('export.saved', { count: savedCount })} />}
      <ErrorBanner error={exportFlow.error} />
      {stage === 'upscale_failed' && (
        <Banner
          tone="danger"
          title={t('export.upscaleFailed')}
          detail={t('export.upscaleFailedDetail')}
        />
      )}
      {stage === 'upscaling' && (
        <HeaderCard>
          <Row
            title={t(runningJob ? 'export.upscaling' : 'export.waiting')}
            subtitle={t('export.upscalingDetail')}
          />
          <JobProgress runningJob={runningJob} />
        </HeaderCard>
      )}
      {stage === 'declined' && (
        <>
          <Banner
            tone="warning"
            icon="image-lock-outline"
            title={t('export.declined')}
            detail={t('export.declinedDetail')}
          />
          <Button {...settingsAction} />
        </>
      )}
      {stage === 'saved' ? (
        <Button label={t('common.done')} onPress={navigation.goBack} />
      ) : (
        <Button
          variant={stage === 'declined' ? 'secondary' : 'primary'}
          icon="tray-arrow-down"
          label={t('export.save')}
          isBusy={exportFlow.isRunning}
          onPress={exportFlow.run}
        />
      )}
    </ScreenFooter>
  );
}

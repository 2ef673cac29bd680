import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/Sheet';
import { FixedArea, Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useConnection } from '../../hooks/useStores';
import { t } from '../../i18n';
import { stopJobs } from '../../services/stopping';
import type { Job } from '../../stores/records';
import { LAYOUT, SIZES } from '../../theme/theme';
import { joinCaption } from '../../utils/format';
import type { buildQueue } from './queueItems';
import { useEstimatedWait } from './useEstimatedWait';

export function QueueSummary({
  hostId,
  queue,
}: {
  hostId: string;
  queue: ReturnType<typeof buildQueue>;
}) {
  const app = useApp();
  const waitText = useEstimatedWait(hostId, queue.totalWaitSec);
  const otherJobCount = useConnection(hostId, (connection) => connection.otherDeviceJobCount ?? 0);
  const [jobsToStop, setJobsToStop] = useState<Job[]>();
  const closeSheet = () => setJobsToStop(undefined);

  return (
    <>
      <FixedArea style={[LAYOUT.row, LAYOUT.gutter, styles.summary]}>
        <Text color="textMuted" style={LAYOUT.fill}>
          {joinCaption(
            t('queue.jobCount', { count: queue.unfinishedCount }),
            waitText && t('queue.doneIn', { duration: waitText }),
            otherJobCount > 0 && t('queue.otherJobs', { count: otherJobCount }),
          )}
        </Text>
        {queue.acceptedJobs.length > 0 && (
          <TextButton
            color="danger"
            label={t('queue.stopAll')}
            onPress={() => setJobsToStop(queue.acceptedJobs)}
          />
        )}
      </FixedArea>
      {jobsToStop && (
        <ConfirmSheet
          title={t('queue.stopAllTitle', { count: jobsToStop.length })}
          message={t('queue.stopAllMessage')}
          confirmLabel={t('queue.stopAllConfirm', { count: jobsToStop.length })}
          onConfirm={() => stopJobs(app, hostId, jobsToStop).then(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget, marginTop: -8 },
});

import { isFinalState } from '@nearbrush/protocol';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Caption, Text } from '../../components/Text';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { t } from '../../i18n';
import type { Job } from '../../stores/records';
import { joinCaption } from '../../utils/format';
import { describeJobKind, getJobTitle } from './jobText';
import { useJobActions } from './useJobActions';

export function JobSheet({ job, onClose }: { job: Job; onClose(): void }) {
  const { isHostOnline, stopJob, retryJob, removeJob } = useJobActions(job);
  const { reuseSettings } = useOpenDraft();

  const closeAndRun = (action: () => unknown) => () => {
    onClose();
    action();
  };

  return (
    <Sheet
      title={joinCaption(t(`queue.states.${job.state}`), describeJobKind(job))}
      onClose={onClose}
    >
      <Text numberOfLines={6}>{job.settings.prompt || getJobTitle(job)}</Text>
      {job.kind !== 'upscale' && <Caption>{t('queue.seed', { seed: job.settings.seed })}</Caption>}
      {job.errorMsg && <Banner tone="danger" title={job.errorMsg} />}
      {(job.state === 'failed' || job.state === 'stopped') && (
        <Button
          icon="refresh"
          label={t('common.retry')}
          isDisabled={!isHostOnline}
          onPress={closeAndRun(retryJob)}
        />
      )}
      <Button
        variant="secondary"
        label={t('queue.useSettings')}
        onPress={closeAndRun(() => reuseSettings(job))}
      />
      {isFinalState(job.state) ? (
        <Button variant="danger" label={t('queue.remove')} onPress={closeAndRun(removeJob)} />
      ) : (
        <Button
          variant="danger"
          icon="stop-circle-outline"
          label={t('queue.stop')}
          isDisabled={!isHostOnline}
          onPress={closeAndRun(stopJob)}
        />
      )}
    </Sheet>
  );
}

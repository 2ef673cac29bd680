import { useRecyclingState } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { JobProgress } from '../../components/JobProgress';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRunningJob, useSession } from '../../hooks/useStores';
import { t } from '../../i18n';
import { LAYOUT, SPACING, useColors } from '../../theme/theme';
import { joinCaption } from '../../utils/format';
import { CardSegment } from './CardSegment';
import { describeJobKind, getJobTitle } from './jobText';
import { JobThumbnail } from './JobThumbnail';
import type { JobItem } from './queueItems';
import { useEstimatedWait } from './useEstimatedWait';
import { useJobActions } from './useJobActions';

export const UnfinishedJobRow = memo(function UnfinishedJobRow({
  job,
  position,
  waitSec,
  isFirst,
  isLast,
  onSelect,
}: JobItem & { onSelect(jobId: string): void }) {
  const colors = useColors();
  const { stopJob } = useJobActions(job);
  const runningJob = useRunningJob(job);
  const isStopping = useSession((session) => session.stoppingJobIds.includes(job.id));
  const waitText = useEstimatedWait(job.hostId, waitSec);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [job.id]);

  const isRunning = job.state === 'running';
  const isPending = job.state === 'pending';
  const phase = isStopping ? 'stopping' : runningJob?.phase;
  const status = phase ? t(`queue.phases.${phase}`) : t(`queue.states.${job.state}`);

  function renderStopButton(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ) {
    if (!isSwiped) return <View style={styles.stopButton} />;
    return (
      <Touchable
        onPress={() => {
          swipeable.close();
          void stopJob();
        }}
        style={[LAYOUT.center, styles.stopButton, { backgroundColor: colors.danger }]}
      >
        <Icon name="stop-circle-outline" color="onPrimary" />
        <Text variant="captionStrong" color="onPrimary">
          {t('queue.stop')}
        </Text>
      </Touchable>
    );
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {/* The key stops a recycled row from showing another job's open Stop button. */}
      <Swipeable
        key={job.id}
        enabled={!isPending}
        overshootRight={false}
        renderRightActions={renderStopButton}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
      >
        <Touchable
          disabled={isPending}
          // The release that ends a swipe can also arrive as a press.
          onPress={() => !isSwiped && onSelect(job.id)}
          accessibilityActions={isPending ? [] : [{ name: 'stop', label: t('queue.stop') }]}
          onAccessibilityAction={stopJob}
          style={[styles.row, isRunning && styles.runningRow]}
        >
          <Row
            leading={<JobThumbnail job={job} />}
            title={getJobTitle(job)}
            titleLineCount={isRunning ? 2 : 1}
            subtitle={joinCaption(
              status,
              describeJobKind(job),
              waitText && t('queue.startsIn', { duration: waitText }),
            )}
            subtitleColor={phase === 'stalled' ? 'warning' : undefined}
            trailing={
              <Badge
                tone={isRunning ? 'primary' : 'neutral'}
                label={String(position)}
                accessibilityLabel={t('queue.position', { position })}
              />
            }
          />
          {isRunning && <JobProgress runningJob={runningJob} />}
        </Touchable>
      </Swipeable>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card },
  runningRow: { paddingTop: 3, paddingBottom: SPACING.card },
  stopButton: { width: 86 },
});

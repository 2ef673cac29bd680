import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { LAYOUT, SPACING, useHasLargeText } from '../../theme/theme';
import { CardSegment } from './CardSegment';
import { describeFinishedJob, getJobTitle } from './jobText';
import { JobThumbnail } from './JobThumbnail';
import type { JobItem } from './queueItems';
import { useJobActions } from './useJobActions';

export const FinishedJobRow = memo(function FinishedJobRow({
  job,
  isFirst,
  isLast,
  onSelect,
}: JobItem & { onSelect(jobId: string): void }) {
  const navigation = useNavigation();
  const { isHostOnline, retryJob } = useJobActions(job);
  // With large text the message needs the width, and the job's sheet offers Retry.
  const hasRetryButton = !useHasLargeText() && job.state !== 'done';
  const assetId = job.resultAssetId;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={[LAYOUT.tightRow, styles.row]}>
        <Touchable
          onPress={() =>
            assetId ? navigation.navigate('AssetDetail', { assetId }) : onSelect(job.id)
          }
          style={LAYOUT.fill}
        >
          <Row
            leading={<JobThumbnail job={job} />}
            title={getJobTitle(job)}
            titleLineCount={1}
            subtitle={describeFinishedJob(job)}
            subtitleColor={job.state === 'failed' ? 'danger' : undefined}
            trailing={assetId && <Icon name="chevron-right" color="textMuted" />}
          />
        </Touchable>
        {hasRetryButton && (
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            isDisabled={!isHostOnline}
            onPress={retryJob}
          />
        )}
      </View>
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.card },
});

import type { RunningJob } from '@nearbrush/protocol';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { t } from '../i18n';
import { LAYOUT, RADII, useColors } from '../theme/theme';
import { formatDuration, joinCaption } from '../utils/format';
import { Caption, Text } from './Text';

/** The bar, percentage, step count and ETA of a job. It is empty until the host reports progress. */
export function JobProgress({ runningJob }: { runningJob: RunningJob | undefined }) {
  const colors = useColors();
  const { progress = 0, step = 0, stepCount = 0, etaSec } = runningJob ?? {};
  const percent = Math.round(progress);
  // Reanimated skips the animation when the system's Reduce Motion setting is on.
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: 600 }),
  }));
  return (
    <View style={LAYOUT.tightStack}>
      <View
        accessible
        role="progressbar"
        aria-label={t('queue.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
      >
        <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, fillStyle]} />
      </View>
      <View style={LAYOUT.row}>
        <Text variant="captionStrong" color="primary" style={LAYOUT.fill}>
          {joinCaption(
            t('queue.percent', { percent }),
            step > 0 && t('queue.step', { step, stepCount }),
          )}
        </Text>
        {etaSec !== undefined && (
          <Caption>{t('queue.timeLeft', { duration: formatDuration(etaSec) })}</Caption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADII.pill },
});

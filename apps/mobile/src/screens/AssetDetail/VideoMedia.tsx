import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
} from 'react-native-reanimated';

import { AssetPicture } from '../../components/AssetPicture';
import { PictureBadge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { useApp } from '../../hooks/useApp';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { t } from '../../i18n';
import { useColors } from '../../theme/theme';
import { formatVideoLength } from '../../utils/format';
import type { AssetMediaProps } from './AssetMedia';
import { SwipeArea } from './SwipeArea';

/** A looping player that pauses on a tap. With Reduce Motion on, it starts paused. */
export function VideoMedia({ asset, uri, onSwipe }: AssetMediaProps & { uri: string }) {
  const { VideoPlayer } = useApp().device;
  const isActive = useIsScreenActive();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [hasFailed, setHasFailed] = useState(false);
  const playedFraction = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ width: `${playedFraction.get() * 100}%` }));
  return (
    <>
      <SwipeArea
        accessibilityLabel={t(isPaused ? 'assetDetail.play' : 'assetDetail.pause')}
        onPress={() => setIsPaused(!isPaused)}
        onSwipe={onSwipe}
      >
        <AssetPicture asset={asset}>
          <View style={StyleSheet.absoluteFill}>
            <VideoPlayer
              uri={uri}
              isPaused={isPaused || !isActive}
              onProgress={(fraction) => playedFraction.set(fraction)}
              onError={() => setHasFailed(true)}
            />
          </View>
          <PictureBadge
            icon={isPaused ? 'play' : 'pause'}
            label={formatVideoLength(asset.durationSec ?? 0)}
          />
          <Animated.View
            style={[styles.progress, { backgroundColor: useColors().onScrim }, progressStyle]}
          />
        </AssetPicture>
      </SwipeArea>
      {hasFailed && (
        <Banner
          tone="danger"
          title={t('assetDetail.playbackFailed')}
          detail={t('assetDetail.playbackFailedDetail')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3 },
});

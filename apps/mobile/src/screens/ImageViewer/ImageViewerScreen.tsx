import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton } from '../../components/Button';
import { FileImage } from '../../components/Thumbnail';
import { useFileUri } from '../../hooks/useFileUri';
import { useAsset } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import type { Asset } from '../../stores/records';
import { LAYOUT, SPACING, useColors } from '../../theme/theme';
import { fitSize, getAssetTitle } from '../../utils/assets';

const SMALL_IMAGE_MAX_SCALE = 3;
// A larger bitmap can exceed the size that Android's canvas draws.
const MAX_DECODED_SIDE_PX = 4096;

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>) {
  const asset = useAsset(route.params.assetId);
  const uri = useFileUri(asset?.type === 'image' ? asset.localUri : undefined, asset?.thumbnailUri);
  const insets = useSafeAreaInsets();
  return (
    <View style={[LAYOUT.fill, styles.viewer, { backgroundColor: useColors().mediaBackground }]}>
      <StatusBar barStyle="light-content" />
      {asset && uri && <ZoomableImage asset={asset} uri={uri} />}
      <View style={[styles.closeButton, { top: insets.top + SPACING.small }]}>
        <IconButton
          icon="close"
          color="onScrim"
          background="scrim"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
        />
      </View>
    </View>
  );
}

/** A phone decodes an image at its layout size, so this one is laid out large and scaled down. */
function ZoomableImage({ asset, uri }: { asset: Asset; uri: string }) {
  const window = useWindowDimensions();
  const { width, height } = fitSize(asset, window);
  const sidePx = Math.max(asset.width, asset.height);
  const displayedSidePx = Math.max(width, height) * window.scale;
  const layoutScale = Math.max(1, Math.min(sidePx, MAX_DECODED_SIDE_PX) / displayedSidePx);
  return (
    <ResumableZoom maxScale={Math.max(SMALL_IMAGE_MAX_SCALE, asset.width / width)}>
      <View
        accessible
        role="img"
        aria-label={getAssetTitle(asset)}
        style={[LAYOUT.center, { width, height }]}
      >
        <View
          style={{
            width: width * layoutScale,
            height: height * layoutScale,
            transform: [{ scale: 1 / layoutScale }],
          }}
        >
          <FileImage uri={uri} resizeMethod={sidePx > MAX_DECODED_SIDE_PX ? 'resize' : 'none'} />
        </View>
      </View>
    </ResumableZoom>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden' },
  closeButton: { position: 'absolute', right: SPACING.gap },
});

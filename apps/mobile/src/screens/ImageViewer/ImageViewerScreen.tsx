import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { IconButton } from '../../components/Button';
import { FileImage } from '../../components/Thumbnail';
import { useFileUri } from '../../hooks/useFileUri';
import { useAsset } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { LAYOUT, SPACING, useColors } from '../../theme/theme';
import { fitSize, getAssetTitle } from '../../utils/assets';

const MAX_ZOOM_SCALE = 8;
// Android decodes at this multiple of the displayed size: sharp when zoomed, and within its bitmap limit.
const DECODE_SCALE = 2;

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>) {
  const asset = useAsset(route.params.assetId);
  const uri = useFileUri(asset?.type === 'image' ? asset.localUri : undefined, asset?.thumbnailUri);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <View style={[LAYOUT.fill, styles.viewer, { backgroundColor: useColors().mediaBackground }]}>
      <StatusBar barStyle="light-content" />
      {asset && uri && (
        <ResumableZoom maxScale={MAX_ZOOM_SCALE}>
          <View
            accessible
            role="img"
            aria-label={getAssetTitle(asset)}
            style={fitSize(asset, window)}
          >
            <FileImage uri={uri} resizeMultiplier={DECODE_SCALE} />
          </View>
        </ResumableZoom>
      )}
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

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden' },
  closeButton: { position: 'absolute', right: SPACING.gap },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFileUri } from '../hooks/useFileUri';
import type { Asset } from '../stores/records';
import { RADII, SIZES, SPACING } from '../theme/theme';
import { fitSize } from '../utils/assets';
import { FileImage, Thumbnail } from './Thumbnail';

interface AssetPictureProps extends PropsWithChildren {
  asset: Asset;
  /** The largest share of the window's height that the picture takes. */
  maxHeightFraction?: number;
}

/** An asset at its own aspect ratio: the thumbnail at first, then the original of an image. */
export function AssetPicture({ asset, maxHeightFraction = 0.5, children }: AssetPictureProps) {
  const window = useWindowDimensions();
  const hasSeparateOriginal = asset.type === 'image' && asset.thumbnailUri !== undefined;
  const uri = useFileUri(hasSeparateOriginal ? asset.localUri : undefined);
  const size = fitSize(asset, {
    width: window.width - 2 * SPACING.gutter,
    height: window.height * maxHeightFraction,
  });
  return (
    <Thumbnail asset={asset} style={[styles.picture, size]}>
      {uri && <FileImage uri={uri} />}
      {children}
    </Thumbnail>
  );
}

const styles = StyleSheet.create({
  picture: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignSelf: 'center',
    borderRadius: RADII.card,
  },
});

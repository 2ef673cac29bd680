import type { PropsWithChildren } from 'react';
import {
  Image,
  type ImageProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { useFileUri } from '../hooks/useFileUri';
import type { Asset } from '../stores/records';
import { LAYOUT, RADII, useColors } from '../theme/theme';
import { Icon, type IconName } from './Icon';

interface ThumbnailProps extends PropsWithChildren {
  asset: Asset | undefined;
  /** The side of a square thumbnail. Without it, `style` sets the size. */
  size?: number;
  /** Shown while there is no picture. */
  placeholderIcon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Thumbnail({
  asset,
  size,

  placeholderIcon = 'image-outline',
  style,
  children,
}: ThumbnailProps) {
  // An import has no thumbnail, and shows its original.
  const uri = useFileUri(asset?.thumbnailUri, asset?.type === 'image' ? asset.localUri : undefined);
  return (
    <View
      style={[
        LAYOUT.center,
        styles.frame,
        { width: size, height: size, backgroundColor: useColors().surfaceMuted },
        style,
      ]}
    >
      {uri ? <FileImage uri={uri} /> : <Icon name={placeholderIcon} color="textMuted" />}
      {children}
    </View>
  );
}

/** Fills its parent. `resizeMethod` makes Android decode a large file at the displayed size. */
export function FileImage({ uri, ...props }: { uri: string } & Omit<ImageProps, 'source'>) {
  return (
    <Image
      key={uri}
      source={{ uri }}
      resizeMethod="resize"
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADII.tile },
});

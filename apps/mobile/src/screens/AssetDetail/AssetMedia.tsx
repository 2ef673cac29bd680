import { useNavigation } from '@react-navigation/native';

import { AssetPicture } from '../../components/AssetPicture';
import { useFileUri } from '../../hooks/useFileUri';
import { t } from '../../i18n';
import type { Asset } from '../../stores/records';
import { OriginalDownload } from './OriginalDownload';
import { SwipeArea, type SwipeAreaProps } from './SwipeArea';
import { VideoMedia } from './VideoMedia';

export interface AssetMediaProps extends Pick<SwipeAreaProps, 'onSwipe'> {
  asset: Asset;
}

export function AssetMedia({ asset, onSwipe }: AssetMediaProps) {
  const navigation = useNavigation();
  const uri = useFileUri(asset.localUri);
  if (uri && asset.type === 'video')
    return <VideoMedia asset={asset} uri={uri} onSwipe={onSwipe} />;
  return (
    <>
      <SwipeArea
        accessibilityLabel={t('assetDetail.fullScreen')}
        onPress={() => navigation.navigate('ImageViewer', { assetId: asset.id })}
        onSwipe={onSwipe}
      >
        <AssetPicture asset={asset} />
      </SwipeArea>
      {!uri && <OriginalDownload asset={asset} />}
    </>
  );
}

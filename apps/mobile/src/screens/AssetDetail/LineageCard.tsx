import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Caption, Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAsset } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Asset } from '../../stores/records';
import { LAYOUT } from '../../theme/theme';
import { getAssetJobKind, getAssetTitle } from '../../utils/assets';

interface LineageCardProps {
  asset: Asset;
  onOpenAsset(assetId: string): void;
}

/** The whole prompt, and the images from which the asset was made. */
export function LineageCard({ asset, onOpenAsset }: LineageCardProps) {
  const parent = useAsset(asset.parentAssetId);
  const reference = useAsset(asset.referenceAssetId);
  const kind = getAssetJobKind(asset);
  return (
    <Card style={styles.card}>
      <Text selectable>{asset.settings?.prompt || getAssetTitle(asset)}</Text>
      {kind && kind !== 't2i' && (
        <InputLink
          asset={parent}
          label={
            parent
              ? t(`assetDetail.madeFrom.${kind}`, { title: getAssetTitle(parent) })
              : t('common.sourceDeleted')
          }
          onOpenAsset={onOpenAsset}
        />
      )}
      {asset.referenceAssetId && (
        <InputLink
          asset={reference}
          label={t(reference ? 'assetDetail.reference' : 'assetDetail.referenceDeleted')}
          onOpenAsset={onOpenAsset}
        />
      )}
    </Card>
  );
}

function InputLink({
  asset,
  label,
  onOpenAsset,
}: Pick<LineageCardProps, 'onOpenAsset'> & { asset: Asset | undefined; label: string }) {
  return (
    <Touchable
      disabled={!asset}
      onPress={() => asset && onOpenAsset(asset.id)}
      style={LAYOUT.tightRow}
    >
      <Thumbnail asset={asset} size={36} placeholderIcon="image-off-outline" />
      <Caption numberOfLines={2} style={LAYOUT.fill}>
        {label}
      </Caption>
      {asset && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
});

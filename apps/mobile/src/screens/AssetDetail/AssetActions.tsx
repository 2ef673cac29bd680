import { useNavigation } from '@react-navigation/native';

import { type Action, Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Tile, TileRow } from '../../components/Tiles';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { useAsset } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Asset } from '../../stores/records';
import { JOB_KIND_ICONS } from '../../theme/symbols';
import { convertSettingsToDraft } from '../../utils/draftSettings';

export function AssetActions({ asset }: { asset: Asset }) {
  const navigation = useNavigation();
  const { openDraft } = useOpenDraft();
  return (
    <TileRow>
      {asset.type === 'image' && (
        <>
          <ActionTile
            icon={JOB_KIND_ICONS.i2v}
            label={t('assetDetail.makeVideo')}
            onPress={() => openDraft('i2v', { sourceAssetId: asset.id })}
          />
          <ActionTile
            icon={JOB_KIND_ICONS.upscale}
            label={t('assetDetail.upscale')}
            onPress={() => openDraft('upscale', { sourceAssetId: asset.id })}
          />
        </>
      )}
      <ActionTile
        icon="file-tree-outline"
        label={t('assetDetail.viewTree')}
        onPress={() => navigation.navigate('IterationTree', { assetId: asset.id })}
      />
      <ActionTile
        icon="export-variant"
        label={t('common.export')}
        onPress={() => navigation.navigate('Export', { assetIds: [asset.id] })}
      />
    </TileRow>
  );
}

/** Opens Create with this asset as the source. A video cannot be a source, so its own source is used. */
export function IterateButton({ asset }: { asset: Asset }) {
  const { openDraft } = useOpenDraft();
  const parent = useAsset(asset.parentAssetId);
  const reference = useAsset(asset.referenceAssetId);

  function openIteration() {
    const settings =
      asset.origin === 'generated' && asset.settings
        ? convertSettingsToDraft(asset.settings)
        : { prompt: '', seed: undefined, autoMask: false, maskKeyword: undefined };
    if (asset.type === 'video') openDraft('i2v', { ...settings, sourceAssetId: parent?.id });
    else
      openDraft('edit', { ...settings, sourceAssetId: asset.id, referenceAssetId: reference?.id });
  }

  return <Button icon="source-branch" label={t('assetDetail.iterate')} onPress={openIteration} />;
}

function ActionTile({ icon, label, onPress }: Action & { icon: IconName }) {
  return (
    <Tile onPress={onPress}>
      <Icon name={icon} size={24} color="primary" />
      <Text variant="small" align="center">
        {label}
      </Text>
    </Tile>
  );
}

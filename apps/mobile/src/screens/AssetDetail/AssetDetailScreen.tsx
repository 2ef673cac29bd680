import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/Button';
import { DeleteAssetsSheet } from '../../components/DeleteAssetsSheet';
import { Screen, ScreenContent, ScreenFooter } from '../../components/Screen';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import type { Asset } from '../../stores/records';
import { filterAssets } from '../../utils/assets';
import { AssetActions, IterateButton } from './AssetActions';
import { AssetMedia } from './AssetMedia';
import { LineageCard } from './LineageCard';
import { SettingsTable } from './SettingsTable';

export function AssetDetailScreen({ navigation, route }: ScreenProps<'AssetDetail'>) {
  const { assetId, filter } = route.params;
  const allAssets = useRecords(useApp().stores.assets);
  const assets = useMemo(() => filterAssets(allAssets, filter ?? {}), [allAssets, filter]);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const index = assets.findIndex(({ id }) => id === assetId);
  const [previousAsset, asset, nextAsset] = [assets[index - 1], assets[index], assets[index + 1]];

  function showAsset(adjacentAsset: Asset | undefined) {
    if (adjacentAsset) navigation.setParams({ assetId: adjacentAsset.id });
  }

  function navigateAfterDeletion() {
    if (assets.length > 1) showAsset(nextAsset ?? previousAsset);
    else navigation.goBack();
  }

  if (!asset) return <Screen title="" />;
  return (
    <Screen
      title={t('assetDetail.title', { position: index + 1, total: assets.length })}
      headerRight={
        <View style={styles.headerButtons}>
          <IconButton
            icon="arrow-left"
            accessibilityLabel={t('assetDetail.previous')}
            isDisabled={!previousAsset}
            onPress={() => showAsset(previousAsset)}
          />
          <IconButton
            icon="arrow-right"
            accessibilityLabel={t('assetDetail.next')}
            isDisabled={!nextAsset}
            onPress={() => showAsset(nextAsset)}
          />
          <IconButton
            icon="trash-can-outline"
            color="danger"
            accessibilityLabel={t('common.delete')}
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </View>
      }
    >
      <ScreenContent key={asset.id}>
        <AssetMedia asset={asset} onSwipe={(offset) => showAsset(assets[index + offset])} />
        <AssetActions asset={asset} />
        <LineageCard
          asset={asset}
          onOpenAsset={(id) => navigation.setParams({ assetId: id, filter: undefined })}
        />
        <SettingsTable asset={asset} />
      </ScreenContent>
      <ScreenFooter>
        <IterateButton asset={asset} />
      </ScreenFooter>
      {isDeleteSheetOpen && (
        <DeleteAssetsSheet
          assetIds={[asset.id]}
          onDelete={navigateAfterDeletion}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButtons: { flexDirection: 'row' },
});

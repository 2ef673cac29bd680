import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';

import { AssetGrid } from '../../components/AssetGrid';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen, ScreenContent } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useApp } from '../../hooks/useApp';
import { useActiveHost, useRecords, useSession } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Asset } from '../../stores/records';
import { type AssetFilter, filterAssets } from '../../utils/assets';
import { FilterBar } from './FilterBar';
import { GalleryActions } from './GalleryActions';
import { PendingTransfers } from './PendingTransfers';
import { SelectionFooter } from './SelectionFooter';
import { useSelection } from './useSelection';

export function GalleryScreen() {
  const navigation = useNavigation();
  const host = useActiveHost();
  const isLibraryLoaded = useSession((session) => session.isLibraryLoaded);
  const allAssets = useRecords(useApp().stores.assets);
  const hasAssets = allAssets.some((asset) => !asset.deleted);
  const [filter, setFilter] = useState<AssetFilter>({});
  const deferredFilter = useDeferredValue(filter);
  const assets = useMemo(
    () => filterAssets(allAssets, deferredFilter),
    [allAssets, deferredFilter],
  );
  const selection = useSelection(assets);

  function openAsset({ id }: Asset) {
    navigation.navigate('AssetDetail', { assetId: id, filter: deferredFilter });
  }

  function renderEmptyState() {
    if (!isLibraryLoaded) return <LoadingState />;
    if (hasAssets) {
      const action = { label: t('gallery.showAll'), onPress: () => setFilter({}) };
      return (
        <EmptyState
          icon="image-search-outline"
          title={t('gallery.noMatches')}
          detail={t('gallery.noMatchesDetail')}
          action={action}
        />
      );
    }
    const action = {
      label: t('common.create'),
      onPress: () => navigation.navigate('Main', { screen: 'Create' }),
    };
    return (
      <EmptyState
        icon="image-multiple-outline"
        title={t('gallery.empty')}
        detail={t('gallery.emptyDetail')}
        action={action}
      />
    );
  }

  return (
    <Screen
      isTab
      title={t('common.tabs.Gallery')}
      headerRight={<GalleryActions selection={selection} canSelect={assets.length > 0} />}
    >
      <StatusBanners host={host} offlineHint={t('gallery.offlineHint')} />
      {hasAssets && <FilterBar filter={filter} onChange={setFilter} />}
      {isLibraryLoaded && assets.length > 0 ? (
        <AssetGrid
          key={deferredFilter.mediaType}
          assets={assets}
          selectedIds={selection.selectedIds}
          onPress={selection.selectedIds ? selection.toggleAsset : openAsset}
          onLongPress={selection.toggleAsset}
        />
      ) : (
        <ScreenContent>{renderEmptyState()}</ScreenContent>
      )}
      {isLibraryLoaded && <PendingTransfers />}
      {selection.selectedIds && <SelectionFooter selection={selection} />}
    </Screen>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Asset } from '../../stores/records';

export type Selection = ReturnType<typeof useSelection>;

/** `selectedIds` is undefined outside selection mode. */
export function useSelection(visibleAssets: Asset[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function toggleAsset({ id }: Asset) {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    setSelectedIds(nextIds);
  }

  const visibleIds = visibleAssets.map((asset) => asset.id);
  return {
    selectedIds,
    /** Actions apply only to what the current filter shows. */
    visibleSelectedIds: visibleIds.filter((id) => selectedIds?.has(id)),
    toggleAsset,
    startSelection: () => setSelectedIds(new Set()),
    selectAll: () => setSelectedIds(new Set(visibleIds)),
    endSelection: () => setSelectedIds(undefined),
  };
}

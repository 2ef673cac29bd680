import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';

import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useRecords } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { LAYOUT } from '../../theme/theme';
import { MAX_INDENT_LEVEL } from './Connectors';
import { buildLineage } from './lineage';
import { TreeRow } from './TreeRow';

const ROWS_ABOVE_CURRENT = 3;

export function IterationTreeScreen({ navigation, route }: ScreenProps<'IterationTree'>) {
  const { assetId } = route.params;
  const assets = useRecords(useApp().stores.assets);
  const nodes = useMemo(() => buildLineage(assets, assetId), [assets, assetId]);
  const currentIndex = nodes.findIndex((node) => node.id === assetId);

  // A deep tree indents only the levels around the current asset, and names each row's level.
  const maxDepth = nodes.reduce((maximum, node) => Math.max(maximum, node.depth), 0);
  const centeredDepth = (nodes[currentIndex]?.depth ?? 0) - MAX_INDENT_LEVEL / 2;
  const baseDepth = Math.max(0, Math.min(centeredDepth, maxDepth - MAX_INDENT_LEVEL));

  return (
    <Screen title={t('assetDetail.tree.title')}>
      <FlashList
        data={nodes}
        keyExtractor={(node) => node.id}
        initialScrollIndex={Math.max(0, currentIndex - ROWS_ABOVE_CURRENT)}
        contentContainerStyle={LAYOUT.listContent}
        ListFooterComponent={
          nodes.length === 1 ? (
            <Caption align="center">{t('assetDetail.tree.alone')}</Caption>
          ) : null
        }
        renderItem={({ item }) => (
          <TreeRow
            node={item}
            baseDepth={baseDepth}
            isLevelShown={maxDepth > MAX_INDENT_LEVEL}
            isCurrent={item.id === assetId}
            onPress={() => navigation.popTo('AssetDetail', { assetId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '../hooks/useFileUri';
import { useHost } from '../hooks/useStores';
import { t } from '../i18n';
import type { Asset } from '../stores/records';
import { LAYOUT, RADII, SPACING, useColors } from '../theme/theme';
import { getAssetTitle } from '../utils/assets';
import { formatDay, formatVideoLength } from '../utils/format';
import { PictureBadge } from './Badge';
import { Icon } from './Icon';
import { LIST_PROPS } from './listProps';
import { Section } from './Section';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';

const COLUMN_COUNT = 3;
const CELL_PADDING = 3;

/** An asset, or the timestamp of a day heading. */
type GridItem = Asset | string;

interface AssetGridProps {
  /** Newest first. */
  assets: Asset[];
  /** Defined while the user is selecting. */
  selectedIds?: ReadonlySet<string>;
  onPress(asset: Asset): void;
  onLongPress?(asset: Asset): void;
}

export function AssetGrid({ assets, selectedIds, onPress, onLongPress }: AssetGridProps) {
  const items = useMemo(() => insertDayHeadings(assets), [assets]);
  return (
    <FlashList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? COLUMN_COUNT : 1;
      }}
      {...LIST_PROPS}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.heading}>
            <Section title={formatDay(item)} />
          </View>
        ) : (
          <Touchable
            role={selectedIds ? 'checkbox' : 'button'}
            aria-label={getAssetTitle(item)}
            aria-checked={selectedIds?.has(item.id)}
            onPress={() => onPress(item)}
            onLongPress={onLongPress && (() => onLongPress(item))}
            style={styles.cell}
          >
            <Thumbnail asset={item} style={styles.thumbnail}>
              <AssetBadge asset={item} />
              {selectedIds && <SelectionMark isSelected={selectedIds.has(item.id)} />}
            </Thumbnail>
          </Touchable>
        )
      }
    />
  );
}

function insertDayHeadings(assets: Asset[]): GridItem[] {
  const items: GridItem[] = [];
  let dayStart: string | undefined;
  for (const asset of assets) {
    if (dayStart === undefined || asset.createdAt < dayStart) {
      dayStart = new Date(new Date(asset.createdAt).setHours(0, 0, 0, 0)).toISOString();
      items.push(dayStart);
    }
    items.push(asset);
  }
  return items;
}

function AssetBadge({ asset }: { asset: Asset }) {
  const host = useHost(asset.downloadPolicy === 'on_demand' ? asset.hostId : undefined);
  const hasOriginal = useFileUri(asset.localUri) !== undefined;
  if (host && !hasOriginal)
    return (
      <PictureBadge
        icon={asset.type === 'video' ? 'play' : undefined}
        label={t('gallery.onHost', { name: host.name })}
      />
    );
  if (asset.type === 'video')
    return <PictureBadge icon="play" label={formatVideoLength(asset.durationSec ?? 0)} />;
  return asset.origin === 'generated' ? null : <PictureBadge label={t(`common.${asset.origin}`)} />;
}

function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const colors = useColors();
  return (
    <View
      style={[
        LAYOUT.center,
        styles.mark,
        {
          borderColor: colors.onScrim,
          backgroundColor: isSelected ? colors.primary : colors.scrimSoft,
        },
      ]}
    >
      {isSelected && <Icon name="check-bold" size={15} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter - CELL_PADDING, paddingBottom: SPACING.gap },
  heading: {
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.small,
    marginBottom: -CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
  thumbnail: { aspectRatio: 1 },
  mark: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});

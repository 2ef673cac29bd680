import { StyleSheet, View } from 'react-native';

import { PictureBadge } from '../../components/Badge';
import { useCardStyle } from '../../components/Card';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { Asset } from '../../stores/records';
import { LAYOUT, SPACING, useColors } from '../../theme/theme';
import { getAssetJobKind, getAssetTitle } from '../../utils/assets';
import { formatDayAndTime, joinCaption } from '../../utils/format';
import { Connectors } from './Connectors';
import type { TreeNode } from './lineage';
import { PromptChanges } from './PromptChanges';

interface TreeRowProps {
  node: TreeNode;
  baseDepth: number;
  isLevelShown: boolean;
  isCurrent: boolean;
  onPress(): void;
}

export function TreeRow({ node, baseDepth, isLevelShown, isCurrent, onPress }: TreeRowProps) {
  const { asset, basePrompt, depth } = node;
  const colors = useColors();
  const prompt = asset?.settings?.prompt;
  return (
    <View style={styles.row}>
      <Connectors node={node} baseDepth={baseDepth} />
      <Touchable
        disabled={!asset}
        onPress={onPress}
        style={[
          useCardStyle(),
          LAYOUT.fill,
          LAYOUT.row,
          styles.card,
          isCurrent && { borderColor: colors.primary },
        ]}
      >
        <Thumbnail
          asset={asset}
          size={56}
          placeholderIcon={asset ? undefined : 'image-off-outline'}
        >
          {asset?.origin === 'upscaled' && <PictureBadge label={t('common.upscaled')} />}
          {asset?.type === 'video' && <PictureBadge icon="play" />}
        </Thumbnail>
        <View style={LAYOUT.fill}>
          {prompt && basePrompt ? (
            <PromptChanges basePrompt={basePrompt} prompt={prompt} />
          ) : (
            <Text color={asset ? 'text' : 'textMuted'} numberOfLines={3}>
              {asset ? getAssetTitle(asset) : t('common.sourceDeleted')}
            </Text>
          )}
          <Text variant="smallRegular" color="textMuted">
            {joinCaption(
              isLevelShown && t('assetDetail.tree.level', { level: depth + 1 }),
              asset ? describeAsset(asset, isCurrent) : t('assetDetail.tree.deletedDetail'),
            )}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

function describeAsset(asset: Asset, isCurrent: boolean): string {
  const kind = getAssetJobKind(asset);
  return joinCaption(
    kind && t(`common.kinds.${kind}`),
    asset.origin === 'generated' && asset.settings && t(`common.modes.${asset.settings.mode}`),
    isCurrent ? t(`assetDetail.tree.current.${asset.type}`) : formatDayAndTime(asset.createdAt),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { marginVertical: SPACING.gap / 2, padding: 10, gap: 10 },
});

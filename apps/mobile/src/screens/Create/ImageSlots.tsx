import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AssetPicture } from '../../components/AssetPicture';
import { PictureBadge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Caption, Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useAsset } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { DraftSlot } from '../../navigation/routes';
import { LAYOUT, RADII, SPACING, useColors } from '../../theme/theme';
import type { DraftFieldProps } from './DraftForm';

const SLOT_HEIGHT = 124;
const COMPACT_SLOT_SIZE = 92;

export function ImageSlots(props: DraftFieldProps) {
  return (
    <View style={LAYOUT.columns}>
      <ImageSlot {...props} field="sourceAssetId" />
      {props.draft.id === 'edit' && <ImageSlot {...props} field="referenceAssetId" />}
    </View>
  );
}

interface ImageSlotProps extends DraftFieldProps, Pick<DraftSlot, 'field'> {
  /** A small square, for use inside a card. */
  isCompact?: boolean;
}

export function ImageSlot({ draft, onChange, field, isCompact }: ImageSlotProps) {
  const navigation = useNavigation();
  const borderColor = useColors().border;
  const asset = useAsset(draft[field]);
  const openPicker = () => navigation.navigate('SourcePicker', { kind: draft.id, field });

  if (!asset) {
    return (
      <Touchable
        onPress={openPicker}
        style={[
          LAYOUT.center,
          styles.empty,
          isCompact ? styles.compact : styles.wide,
          { borderColor },
        ]}
      >
        <Icon name="image-plus-outline" size={24} color="primary" />
        <Text variant="captionStrong" align="center">
          {t(`create.slots.${field}.add`)}
        </Text>
        {!isCompact && <Caption align="center">{t(`create.slots.${field}.hint`)}</Caption>}
      </Touchable>
    );
  }

  const isUpscale = draft.id === 'upscale';
  const width = (SLOT_HEIGHT * asset.width) / asset.height;
  const badge = <PictureBadge icon="pencil" label={t(`create.slots.${field}.label`)} />;
  return (
    <View style={isUpscale ? LAYOUT.fill : !isCompact && [styles.filled, { width }]}>
      <Touchable aria-label={t(`create.slots.${field}.change`)} onPress={openPicker}>
        {isUpscale ? (
          <AssetPicture asset={asset} maxHeightFraction={0.36}>
            {badge}
          </AssetPicture>
        ) : (
          <Thumbnail asset={asset} style={isCompact ? styles.compact : styles.picture}>
            {badge}
          </Thumbnail>
        )}
      </Touchable>
      {field === 'referenceAssetId' && (
        <View style={styles.removeButton}>
          <IconButton
            icon="close"
            color="onScrim"
            background="scrim"
            accessibilityLabel={t('create.slots.referenceAssetId.remove')}
            onPress={() => onChange({ referenceAssetId: undefined })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: 2, padding: SPACING.small, borderWidth: 1, borderStyle: 'dashed' },
  wide: { flex: 1, minHeight: SLOT_HEIGHT, borderRadius: RADII.card },
  compact: { width: COMPACT_SLOT_SIZE, minHeight: COMPACT_SLOT_SIZE, borderRadius: RADII.tile },
  filled: { flexShrink: 1, minWidth: 104, maxWidth: '60%' },
  picture: { height: SLOT_HEIGHT, borderRadius: RADII.card },
  removeButton: { position: 'absolute', top: 4, right: 4 },
});

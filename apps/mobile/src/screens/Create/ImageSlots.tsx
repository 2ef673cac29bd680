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

export function ImageSlots(props: DraftFieldProps) {
  return (
    <View style={LAYOUT.columns}>
      <ImageSlot {...props} field="sourceAssetId" />
      {props.draft.id === 'edit' && <ImageSlot {...props} field="referenceAssetId" />}
    </View>
  );
}

function ImageSlot({ draft, onChange, field }: DraftFieldProps & Pick<DraftSlot, 'field'>) {
  const navigation = useNavigation();
  const colors = useColors();
  const asset = useAsset(draft[field]);
  const openPicker = () => navigation.navigate('SourcePicker', { kind: draft.id, field });

  if (!asset) {
    return (
      <Touchable
        onPress={openPicker}
        style={[
          LAYOUT.fill,
          LAYOUT.center,
          styles.slot,
          styles.emptySlot,
          { borderColor: colors.border },
        ]}
      >
        <Icon name="image-plus-outline" size={24} color="primary" />
        <Text variant="captionStrong" align="center">
          {t(`create.slots.${field}.add`)}
        </Text>
        <Caption align="center">{t(`create.slots.${field}.hint`)}</Caption>
      </Touchable>
    );
  }

  const badge = <PictureBadge icon="pencil" label={t(`create.slots.${field}.change`)} />;
  return (
    <View style={LAYOUT.fill}>
      <Touchable onPress={openPicker}>
        {draft.id === 'upscale' ? (
          <AssetPicture asset={asset} maxHeightFraction={0.36}>
            {badge}
          </AssetPicture>
        ) : (
          <Thumbnail asset={asset} resizeMode="contain" style={styles.slot}>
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
  slot: { minHeight: 120, borderRadius: RADII.card },
  emptySlot: { gap: 2, padding: SPACING.small, borderWidth: 1, borderStyle: 'dashed' },
  removeButton: { position: 'absolute', top: 4, right: 4 },
});

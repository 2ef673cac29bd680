import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { Caption, Text } from '../../components/Text';
import { useOpenDraft } from '../../hooks/useOpenDraft';
import { t } from '../../i18n';
import type { Asset } from '../../stores/records';
import { LAYOUT } from '../../theme/theme';
import { getAssetJobKind } from '../../utils/assets';
import { formatDayAndTime, formatDuration, formatImageSize } from '../../utils/format';

export function SettingsTable({ asset }: { asset: Asset }) {
  const { reuseSettings } = useOpenDraft();
  const { settings, parentAssetId, referenceAssetId } = asset;
  const kind = getAssetJobKind(asset);
  const reuseAction = kind &&
    settings && {
      label: t('assetDetail.useSettings'),
      onPress: () =>
        reuseSettings({ kind, settings, sourceAssetId: parentAssetId, referenceAssetId }),
    };
  return (
    <Section
      title={t(settings ? 'assetDetail.settings' : 'assetDetail.details')}
      action={reuseAction}
    >
      <ListCard>
        {listFields(asset).map(
          ([field, value]) =>
            value !== undefined && (
              <View key={field} accessible style={[LAYOUT.row, LAYOUT.wrap, styles.row]}>
                <Caption>{t(`assetDetail.fields.${field}`)}</Caption>
                <Text selectable variant="captionStrong" style={LAYOUT.shrink}>
                  {value}
                </Text>
              </View>
            ),
        )}
      </ListCard>
    </Section>
  );
}

/** A field that does not apply to the asset has an undefined value. */
function listFields(asset: Asset) {
  const generation = asset.origin === 'generated' ? asset.settings : undefined;
  const video = asset.type === 'video' ? generation : undefined;
  const image = asset.type === 'image' ? generation : undefined;
  return [
    ['mode', generation && t(`common.modes.${generation.mode}`)],
    ['model', asset.settings?.modelKey],
    ['size', formatImageSize(asset)],
    ['resolution', video?.resolution],
    ['length', video?.durationSec && formatDuration(video.durationSec)],
    ['steps', generation?.steps],
    ['fps', video?.fps],
    ['seed', generation?.seed],
    ['mask', image && (image.autoMask ? image.maskKeyword : t('assetDetail.off'))],
    ['reference', image && t(asset.referenceAssetId ? 'assetDetail.used' : 'assetDetail.none')],
    ['loras', generation && (generation.loras.join(', ') || t('assetDetail.none'))],
    ['created', formatDayAndTime(asset.createdAt)],
  ] as const;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', rowGap: 0, paddingVertical: 9 },
});

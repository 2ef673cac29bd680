import { getUpscaledSize } from '@nearbrush/protocol';

import { Card } from '../../components/Card';
import { Caption } from '../../components/Text';
import { StatTile, TileRow } from '../../components/Tiles';
import { useAsset } from '../../hooks/useStores';
import { t } from '../../i18n';
import { formatImageSize } from '../../utils/format';
import type { DraftFieldProps } from './DraftForm';

export function UpscaleSummary({ draft }: DraftFieldProps) {
  const source = useAsset(draft.sourceAssetId);
  return (
    <Card>
      {source && (
        <TileRow>
          <StatTile label={t('create.upscale.original')} value={formatImageSize(source)} />
          <StatTile
            label={t('create.upscale.result')}
            value={formatImageSize(getUpscaledSize(source))}
          />
        </TileRow>
      )}
      <Caption>{t('create.upscale.hint')}</Caption>
    </Card>
  );
}

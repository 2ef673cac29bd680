import { useState } from 'react';

import { AssetPicture } from '../../components/AssetPicture';
import { PictureBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Screen, ScreenContent } from '../../components/Screen';
import { StatusBanners } from '../../components/StatusBanners';
import { useApp } from '../../hooks/useApp';
import { useActiveHost } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ExportFooter } from './ExportFooter';
import { type ExportSize, SizePicker } from './SizePicker';
import { useExport } from './useExport';

export function ExportScreen({ route }: ScreenProps<'Export'>) {
  const { stores } = useApp();
  const host = useActiveHost();
  const assets = stores.assets.getRecords(route.params.assetIds);
  const [firstAsset] = assets;
  const [size, setSize] = useState<ExportSize>('original');
  const exportFlow = useExport(assets, size === 'upscaled' ? host : undefined);
  const isSizeLocked = exportFlow.isRunning || exportFlow.stage === 'saved';

  return (
    <Screen title={t('common.export')}>
      {exportFlow.stage === 'upscaling' && (
        <StatusBanners host={host} offlineHint={t('export.offlineHint')} />
      )}
      <ScreenContent>
        {firstAsset && (
          <AssetPicture asset={firstAsset} maxHeightFraction={0.31}>
            {assets.length > 1 && (
              <PictureBadge label={t('export.itemCount', { itemCount: assets.length })} />
            )}
          </AssetPicture>
        )}
        {assets.length === 1 && firstAsset?.type === 'image' && (
          <SizePicker
            asset={firstAsset}
            host={host}
            size={size}
            isLocked={isSizeLocked}
            onSelect={setSize}
          />
        )}
        <ListCard>
          {assets.every((asset) => asset.origin !== 'imported') && (
            <Row
              leading={<IconTile name="shield-check-outline" tone="success" />}
              title={t('export.noMetadata')}
            />
          )}
          <Row
            leading={<IconTile name="cloud-outline" />}
            title={t('export.maySync')}
            subtitle={t('export.maySyncDetail')}
          />
        </ListCard>
      </ScreenContent>
      <ExportFooter exportFlow={exportFlow} host={host} />
    </Screen>
  );
}

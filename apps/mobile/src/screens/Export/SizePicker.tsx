import { exceedsMaxImageSide, getUpscaledSize } from '@nearbrush/protocol';

import { OptionTiles } from '../../components/Tiles';
import { useConnectionState } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Asset, Host } from '../../stores/records';
import { formatImageSize } from '../../utils/format';

export type ExportSize = 'original' | 'upscaled';

interface SizePickerProps {
  asset: Asset;
  host: Host | undefined;
  size: ExportSize;
  isLocked: boolean;
  onSelect(size: ExportSize): void;
}

export function SizePicker({ asset, host, size, isLocked, onSelect }: SizePickerProps) {
  const isHostOnline = useConnectionState(host?.id) === 'online';
  const upscaledSize = getUpscaledSize(asset);

  function findUpscaleProblem() {
    if (exceedsMaxImageSide(upscaledSize)) return t('export.tooLarge');
    return isHostOnline ? undefined : t('export.needsHost');
  }

  const problem = findUpscaleProblem();
  return (
    <OptionTiles<ExportSize>
      options={[
        {
          value: 'original',
          label: t('export.original'),
          caption: formatImageSize(asset),
          isDisabled: isLocked,
        },
        {
          value: 'upscaled',
          label: t('export.upscaleFirst'),
          caption: problem ?? formatImageSize(upscaledSize),
          isDisabled: isLocked || problem !== undefined,
        },
      ]}
      selectedValue={size}
      onSelect={onSelect}
    />
  );
}

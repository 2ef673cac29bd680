import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { exportAsset, runUpscale } from '../../services/export';
import type { Asset, Host } from '../../stores/records';

export type ExportStage = 'ready' | 'declined' | 'upscaling' | 'upscale_failed' | 'saved';

/** The export flow: permission, an optional upscale on `upscaleHost`, then each save. */
export function useExport(assets: Asset[], upscaleHost: Host | undefined) {
  const app = useApp();
  const navigation = useNavigation();
  const { isGranted, requestPermission } = usePermission('photoLibrary');
  const [stage, setStage] = useState<ExportStage>('ready');
  // After a failure, the next attempt resumes with the same job and skips the saved assets.
  const [upscaleJobId, setUpscaleJobId] = useState(() => createUuid());
  const [savedCount, setSavedCount] = useState(0);

  async function upscaleAsset(host: Host, source: Asset) {
    setStage('upscaling');
    const job = await runUpscale(app, host, source, upscaleJobId).finally(() => setStage('ready'));
    const result = app.stores.assets.getRecord(job?.resultAssetId);
    if (!result) {
      setStage('upscale_failed');
      if (job) setUpscaleJobId(createUuid());
    }
    return result;
  }

  const action = useAsyncAction(async () => {
    if (!(await requestPermission())) return setStage('declined');
    setStage('ready');
    for (const asset of assets.slice(savedCount)) {
      const exportedAsset = upscaleHost ? await upscaleAsset(upscaleHost, asset) : asset;
      if (!exportedAsset || !navigation.isFocused()) return;
      await exportAsset(app, exportedAsset);
      setSavedCount((count) => count + 1);
    }
    setStage('saved');
  });

  return {
    ...action,
    stage: stage === 'declined' && isGranted ? 'ready' : stage,
    upscaleJobId,
    savedCount,
  };
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePermission } from '../../hooks/usePermission';
import { exportAsset, runUpscale } from '../../services/export';
import { rethrowConnectionFailure } from '../../stores/connections';
import type { Asset, Host } from '../../stores/records';

type ExportStage = 'ready' | 'declined' | 'upscaling' | 'upscale_failed' | 'saved';

/** The export flow: permission, an optional upscale on `upscaleHost`, then each save. */
export function useExport(assets: Asset[], upscaleHost: Host | undefined) {
  const app = useApp();
  const navigation = useNavigation();
  const { isGranted, requestPermission } = usePermission('photoLibrary');
  const [stage, setStage] = useState<ExportStage>('ready');
  // After a failure, the next attempt resumes with the same job and skips the saved assets.
  const [upscaleJobId, setUpscaleJobId] = useState(() => createUuid());
  const [savedIds, setSavedIds] = useState<string[]>([]);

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
    const errors: unknown[] = [];
    for (const asset of assets.filter(({ id }) => !savedIds.includes(id))) {
      const exportedAsset = upscaleHost ? await upscaleAsset(upscaleHost, asset) : asset;
      if (!exportedAsset || !navigation.isFocused()) return;
      try {
        await exportAsset(app, exportedAsset);
        setSavedIds((ids) => [...ids, asset.id]);
      } catch (error) {
        // One unavailable file must not block the others.
        rethrowConnectionFailure(error);
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
    setStage('saved');
  });

  return {
    ...action,
    stage: stage === 'declined' && isGranted ? 'ready' : stage,
    upscaleJobId,
    savedCount: savedIds.length,
  };
}

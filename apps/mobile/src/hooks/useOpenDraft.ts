import type { JobKind } from '@nearbrush/protocol';
import { useNavigation } from '@react-navigation/native';

import { editDraft } from '../stores/drafts';
import type { Draft, Job } from '../stores/records';
import { convertSettingsToDraft } from '../utils/draftSettings';
import { useApp } from './useApp';

/** Prefills a Create tab and opens it. */
export function useOpenDraft() {
  const { stores } = useApp();
  const navigation = useNavigation();

  function openDraft(kind: JobKind, changes: Partial<Draft>) {
    editDraft(stores, kind, changes);
    navigation.navigate('Main', { screen: 'Create', params: { screen: kind } }, { pop: true });
  }

  function reuseSettings(
    job: Pick<Job, 'kind' | 'settings' | 'sourceAssetId' | 'referenceAssetId'>,
  ) {
    const omitIfDeleted = (assetId?: string) =>
      stores.assets.getRecord(assetId)?.deleted === false ? assetId : undefined;
    openDraft(job.kind, {
      ...convertSettingsToDraft(job.settings),
      variationCount: 1,
      sourceAssetId: omitIfDeleted(job.sourceAssetId),
      referenceAssetId: omitIfDeleted(job.referenceAssetId),
    });
  }

  return { openDraft, reuseSettings };
}

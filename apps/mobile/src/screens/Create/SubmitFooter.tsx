import { getResultMediaType } from '@nearbrush/protocol';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { useAsset, useConnectionState } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Draft, Host } from '../../stores/records';
import { getDraftMode } from '../../utils/draftSettings';
import { findMissingModel } from '../../utils/hostModels';
import { formatGigabytes } from '../../utils/format';
import { findDraftProblem } from './draftProblem';
import { useSubmit } from './useSubmit';

interface SubmitFooterProps {
  host: Host;
  draft: Draft;
}

export function SubmitFooter({ host, draft }: SubmitFooterProps) {
  const submitJobs = useSubmit(host, draft.id);
  const connectionState = useConnectionState(host.id);
  const problem = findDraftProblem(draft, host, useAsset(draft.sourceAssetId));
  const isIncomplete = problem?.endsWith('_missing');

  return (
    <ScreenFooter>
      <DiskWarning host={host} draft={draft} />
      {problem && (
        <Caption align="center" color={isIncomplete ? 'textMuted' : 'danger'}>
          {t(`create.problems.${problem}`)}
        </Caption>
      )}
      {!problem && draft.seed !== undefined && draft.id !== 'upscale' && (
        <Caption align="center">{t('create.seed.fixed', { seed: draft.seed })}</Caption>
      )}
      <Button
        icon="creation"
        label={connectionState === 'connecting' ? t('create.connecting') : getSubmitLabel(draft)}
        isDisabled={connectionState !== 'online' || problem !== undefined}
        onPress={submitJobs}
      />
    </ScreenFooter>
  );
}

function getSubmitLabel({ id, variationCount }: Draft): string {
  return variationCount > 1
    ? t(`create.submitBatch.${getResultMediaType(id)}`, { variationCount })
    : t('create.submit');
}

function DiskWarning({ host, draft }: SubmitFooterProps) {
  const mode = getDraftMode(draft, host);
  const sizeGb = mode && findMissingModel(host, draft.id, mode)?.sizeGb;
  if (!sizeGb || sizeGb <= host.freeDiskGb) return null;
  return (
    <Banner
      tone="warning"
      icon="harddisk"
      title={t('create.diskWarning', { size: formatGigabytes(sizeGb) })}
      detail={t('create.diskWarningDetail', {
        name: host.name,
        size: formatGigabytes(host.freeDiskGb),
      })}
    />
  );
}

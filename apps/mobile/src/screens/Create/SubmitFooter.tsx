import { getResultMediaType } from '@nearbrush/protocol';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useAsset, useConnectionState } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { requestNotificationPermission } from '../../services/notifications';
import { submitDraft } from '../../services/submission';
import { getFailureState } from '../../stores/connections';
import type { Draft, Host } from '../../stores/records';
import { getDraftMode } from '../../utils/draftSettings';
import { findMissingModel } from '../../utils/hostModels';
import { formatGigabytes } from '../../utils/format';
import { findDraftProblem } from './draftProblem';

interface SubmitFooterProps {
  host: Host;
  draft: Draft;
}

export function SubmitFooter({ host, draft }: SubmitFooterProps) {
  const app = useApp();
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const connectionState = useConnectionState(host.id);
  const problem = findDraftProblem(draft, host, useAsset(draft.sourceAssetId));
  const isIncomplete = problem === 'source_missing' || problem === 'prompt_missing';

  async function submitJobs() {
    Keyboard.dismiss();
    navigation.navigate('Main', { screen: 'Queue' });
    try {
      if ((await submitDraft(app, host, draft.id)) === 'already_received') {
        showToast({
          tone: 'success',
          title: t('create.alreadyReceived'),
          detail: t('create.alreadyReceivedDetail'),
        });
      }
      await requestNotificationPermission(app);
    } catch (error) {
      if (getFailureState(error) === 'offline')
        showToast({
          tone: 'danger',
          title: t('create.unanswered'),
          detail: t('create.unansweredDetail'),
        });
      else showError(error);
    }
  }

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

import type { JobKind } from '@nearbrush/protocol';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { requestNotificationPermission } from '../../services/notifications';
import { submitDraft } from '../../services/submission';
import { getFailureState } from '../../stores/connections';
import { getDraft } from '../../stores/drafts';
import type { Host } from '../../stores/records';

/** Returns a function that opens the Queue, submits the draft and reports any problem. */
export function useSubmit(host: Host, kind: JobKind) {
  const app = useApp();
  const navigation = useNavigation();
  const { showToast, showError } = useToast();

  // The host may have accepted a job whose response was lost, which only a poll can show.
  async function reportUnconfirmedJobs() {
    const { poller, stores } = app;
    const jobs = getDraft(stores, kind).submission?.jobs;
    await poller.pollHost(host.id);
    const count = jobs?.filter(({ id }) => !stores.jobs.getRecord(id)).length ?? 1;
    if (count > 0) {
      showToast({
        tone: 'danger',
        title: t('create.unconfirmed', { count }),
        detail: t('create.unconfirmedDetail'),
      });
    }
  }

  return async function submitJobs() {
    Keyboard.dismiss();
    navigation.navigate('Main', { screen: 'Queue' });
    try {
      if ((await submitDraft(app, host, kind)) === 'already_received') {
        showToast({
          tone: 'success',
          title: t('create.alreadyReceived'),
          detail: t('create.alreadyReceivedDetail'),
        });
      }
      await requestNotificationPermission(app);
    } catch (error) {
      if (getFailureState(error) === 'offline') await reportUnconfirmedJobs();
      else showError(error);
    }
  };
}

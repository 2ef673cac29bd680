import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';

import { EmptyState, LoadingState } from '../../components/EmptyState';
import { HostTabScreen } from '../../components/HostTabScreen';
import { LIST_PROPS } from '../../components/listProps';
import { ScreenContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useApp } from '../../hooks/useApp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRefreshOnFocus } from '../../hooks/usePolling';
import { useRecord, useRecords, useSession } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { clearJobs } from '../../services/deletion';
import type { Host } from '../../stores/records';
import { LAYOUT } from '../../theme/theme';
import { FinishedJobRow } from './FinishedJobRow';
import { JobSheet } from './JobSheet';
import { buildQueue, type QueueItem } from './queueItems';
import { QueueSummary } from './QueueSummary';
import { UnfinishedJobRow } from './UnfinishedJobRow';

export function QueueScreen() {
  const isLibraryLoaded = useSession((session) => session.isLibraryLoaded);
  return (
    <HostTabScreen title={t('common.tabs.Queue')} offlineHint={t('queue.offlineHint')}>
      {(host) => (isLibraryLoaded ? <QueueList host={host} /> : <LoadingState />)}
    </HostTabScreen>
  );
}

function QueueList({ host }: { host: Host }) {
  const app = useApp();
  const navigation = useNavigation();
  const { showError } = useToast();
  const storedJobs = useRecords(app.stores.jobs);
  const pendingJobs = useSession((session) => session.pendingJobs);
  const queue = useMemo(
    () => buildQueue(host, storedJobs, pendingJobs),
    [host, storedJobs, pendingJobs],
  );
  const [selectedJobId, setSelectedJobId] = useState<string>();
  const selectedJob = useRecord(app.stores.jobs, selectedJobId);
  const refresh = useAsyncAction(() => app.poller.refreshHost(host.id));
  const refreshControl = <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} />;
  useRefreshOnFocus(host.id, { isQueue: true });

  // Submit opens this screen, which may still be scrolled to the finished jobs.
  const list = useRef<FlashListRef<QueueItem>>(null);
  const isSubmitting = pendingJobs.length > 0;
  useEffect(() => {
    if (isSubmitting) list.current?.scrollToOffset({ offset: 0 });
  }, [isSubmitting]);

  function renderItem({ item }: { item: QueueItem }) {
    if (item === 'upNext') return <Section title={t('queue.upNext')} />;
    if (item === 'finished') {
      const onPress = () => clearJobs(app, queue.finishedJobs).catch(showError);
      return <Section title={t('queue.finished')} action={{ label: t('queue.clear'), onPress }} />;
    }
    const JobRow = item.position ? UnfinishedJobRow : FinishedJobRow;
    return <JobRow {...item} onSelect={setSelectedJobId} />;
  }

  if (queue.items.length === 0) {
    return (
      <ScreenContent refreshControl={refreshControl}>
        <EmptyState
          icon="tray-full"
          title={t('queue.empty')}
          detail={t('queue.emptyDetail')}
          action={{
            label: t('common.create'),
            onPress: () => navigation.navigate('Main', { screen: 'Create' }),
          }}
        />
      </ScreenContent>
    );
  }
  return (
    <>
      {queue.unfinishedCount > 0 && <QueueSummary hostId={host.id} queue={queue} />}
      <FlashList
        ref={list}
        data={queue.items}
        renderItem={renderItem}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.job.id)}
        getItemType={(item) => (typeof item === 'string' ? item : item.job.state)}
        {...LIST_PROPS}
        refreshControl={refreshControl}
        contentContainerStyle={LAYOUT.listContent}
      />
      {selectedJob && <JobSheet job={selectedJob} onClose={() => setSelectedJobId(undefined)} />}
    </>
  );
}

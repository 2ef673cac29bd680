import { useState } from 'react';

import { ListCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { LinkRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { OptionTiles } from '../../components/Tiles';
import { useApp } from '../../hooks/useApp';
import { usePermission } from '../../hooks/usePermission';
import { usePreferences } from '../../hooks/useStores';
import { t } from '../../i18n';
import { POLL_INTERVALS_SEC, updatePreferences } from '../../stores/preferences';
import { formatDuration } from '../../utils/format';

export function QueueSection() {
  const { device, poller, stores } = useApp();
  const { areNotificationsEnabled, pollIntervalSec } = usePreferences();
  const { isGranted, requestPermission } = usePermission('notifications');
  const [isIntervalSheetOpen, setIsIntervalSheetOpen] = useState(false);

  function setNotificationsEnabled(isEnabled: boolean) {
    updatePreferences(stores, { areNotificationsEnabled: isEnabled });
    if (isEnabled) void requestPermission();
  }

  async function allowNotifications() {
    if (!(await requestPermission())) await device.permissions.openSystemSettings();
  }

  function selectInterval(intervalSec: number) {
    updatePreferences(stores, { pollIntervalSec: intervalSec });
    setIsIntervalSheetOpen(false);
    void poller.refreshHosts();
  }

  return (
    <Section title={t('settings.queue')}>
      <ListCard>
        <SwitchRow
          leading={<IconTile name="bell-outline" />}
          title={t('settings.notifications')}
          subtitle={t('settings.notificationsHint')}
          value={areNotificationsEnabled}
          onChange={setNotificationsEnabled}
        />
        {areNotificationsEnabled && isGranted === false && (
          <LinkRow
            leading={<IconTile name="bell-off-outline" tone="warning" />}
            title={t('settings.allowNotifications')}
            subtitle={t('settings.allowNotificationsHint')}
            onPress={allowNotifications}
          />
        )}
        <LinkRow
          leading={<IconTile name="timer-sync-outline" />}
          title={t('settings.pollInterval')}
          value={t('settings.pollIntervalValue', { duration: formatDuration(pollIntervalSec) })}
          onPress={() => setIsIntervalSheetOpen(true)}
        />
      </ListCard>
      {isIntervalSheetOpen && (
        <Sheet
          title={t('settings.pollInterval')}
          message={t('settings.pollIntervalHint')}
          onClose={() => setIsIntervalSheetOpen(false)}
        >
          <OptionTiles
            options={POLL_INTERVALS_SEC.map((value) => ({ value, label: formatDuration(value) }))}
            selectedValue={pollIntervalSec}
            onSelect={selectInterval}
          />
        </Sheet>
      )}
    </Section>
  );
}

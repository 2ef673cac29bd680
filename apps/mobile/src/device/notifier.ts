import notifee, { AndroidImportance } from '@notifee/react-native';

import type { Notifier } from './types';

const CHANNEL_ID = 'finished-jobs';

export const notifier: Notifier = {
  async showNotification({ title, channelName }) {
    // Notifications fire while the app is open, where only high importance shows a banner.
    const importance = AndroidImportance.HIGH;
    await notifee.createChannel({ id: CHANNEL_ID, name: channelName, importance });
    await notifee.displayNotification({
      title,
      android: {
        channelId: CHANNEL_ID,
        importance,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
    });
  },
};

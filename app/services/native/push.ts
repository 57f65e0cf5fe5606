import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { lightPalette } from '@/config';

import type { NoticeReference, NotificationPermission, PushService } from '../types';

const CHANNEL_IDS: NoticeReference['type'][] = ['newOrder', 'payment', 'lowStock', 'inquiry'];

function convertPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android the text is parsed as HTML, which would hide a customer's "<500 g". */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Listens from launch, and holds a tap until the app has a handler for it. */
function listenForTaps(): PushService['onMessage'] {
  let handleTap: ((notice: NoticeReference) => void) | undefined;
  let pendingNotification: Notification | undefined;
  const handledIds = new Set<string>();

  function deliverTap(notification: Notification | undefined): void {
    const notice = notification?.data as NoticeReference | undefined;
    // Android reports a tap both as an event and as the initial notification.
    if (!notice || handledIds.has(notice.id)) {
      return;
    }
    if (handleTap) {
      handledIds.add(notice.id);
      handleTap(notice);
    } else {
      pendingNotification = notification;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return (handler) => {
    handleTap = handler;
    deliverTap(pendingNotification);
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => deliverTap(initial?.notification));
    }
    return () => {
      handleTap = undefined;
    };
  };
}

export function createPushService(): PushService {
  return {
    // Notifications are local, so there is no push provider to give the token to.
    register: () =>
      notifee.createChannels(
        CHANNEL_IDS.map((id) => ({
          id,
          name: t(`settings.alertTypes.${id}`),
          importance: id === 'lowStock' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
          sound: 'default',
        })),
      ),
    getPermission: async () => convertPermission(await notifee.getNotificationSettings()),
    requestPermission: async () => convertPermission(await notifee.requestPermission()),

    async showLocal({ id, type, refId, title, body }) {
      if (convertPermission(await notifee.getNotificationSettings()) !== 'granted') {
        return;
      }
      await notifee.displayNotification({
        id,
        title: escapeText(title),
        body: escapeText(body),
        data: { id, type, refId },
        android: {
          channelId: type,
          smallIcon: 'ic_notification',
          color: lightPalette.primary,
          pressAction: { id: 'default' },
          showTimestamp: true,
        },
        ios: { sound: 'default', threadId: type },
      });
    },

    onMessage: listenForTaps(),
    clearAll: () => notifee.cancelAllNotifications(),
  };
}

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { MESSAGE_CATEGORIES } from '@/domain/notifications/delivery';
import type { PushMessage, PushService, Reminder, ReminderScheduler } from '@/services/types';

import { createPermission } from './permissions';

/** Also the `defaultChannel` in app.config.ts. */
const CHANNEL_ID = 'default';

/** An unknown category counts as a campaign, which is the most restricted one. */
const messageDataSchema = z.object({
  category: z.enum(MESSAGE_CATEGORIES).catch('campaign'),
  path: z.string().nullable().catch(null),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Dakko',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function showPermissionPrompt() {
  // Android shows its prompt only for an app that has a channel.
  await createAndroidChannel();
  return Notifications.requestPermissionsAsync();
}

async function getToken(): Promise<string | null> {
  if (!(await Notifications.getPermissionsAsync()).granted) return null;
  try {
    return z.string().parse((await Notifications.getDevicePushTokenAsync()).data);
  } catch {
    // The build has no FCM or APNs credentials.
    return null;
  }
}

function parseMessage({ request }: Notifications.Notification, wasTapped: boolean): PushMessage {
  const { title, body, data } = request.content;
  return {
    title: title ?? '',
    body: body ?? '',
    wasTapped,
    ...messageDataSchema.parse({ ...data }),
  };
}

function onMessage(listener: (message: PushMessage) => void): () => void {
  function handleTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(parseMessage(notification, true));
  }

  // A tap that launched the app happened before any listener existed.
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleTap),
    Notifications.addNotificationReceivedListener((notification) => {
      const message = parseMessage(notification, false);
      // A data-only message has nothing to show.
      if (message.title) listener(message);
    }),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushService(): PushService {
  // The open app shows its own silent banner, which obeys the member's toggles.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    ...createPermission(Notifications.getPermissionsAsync, showPermissionPrompt),
    getToken,
    revokeToken: Notifications.unregisterForNotificationsAsync,
    onMessage,
  };
}

async function replaceScheduledReminders(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  const futureReminders = reminders.filter(({ dueAt }) => dueAt > Date.now());
  if (futureReminders.length > 0) await createAndroidChannel();
  for (const { id, dueAt, title, body, path } of futureReminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { category: 'reminder', path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: dueAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createReminderScheduler(): ReminderScheduler {
  // Replacements run in order, or an older one could schedule after a newer one has cancelled.
  let lastReplacement = Promise.resolve();
  return {
    replaceAll(reminders) {
      const replace = () => replaceScheduledReminders(reminders);
      lastReplacement = lastReplacement.then(replace, replace);
      return lastReplacement;
    },
  };
}

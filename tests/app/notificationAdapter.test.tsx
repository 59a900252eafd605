import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { HOUR_MS } from '@/domain/time/durations';
import { createPushService, createReminderScheduler } from '@/platform/notifications';

// The native side of the adapters under test.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const native = jest.mocked(Notifications);

function createNotification(data) {
  return { request: { content: { title: 'Title', body: null, data } } };
}

function createReminder(id, dueAt = Date.now() + HOUR_MS) {
  return { id, dueAt, title: 'Title', body: 'Body', path: '/points' };
}

/** Returns the IDs that the system holds. */
function trackScheduledIds() {
  const scheduledIds = new Set();
  native.cancelAllScheduledNotificationsAsync.mockImplementation(async () => scheduledIds.clear());
  native.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => {
    scheduledIds.add(identifier);
    return identifier;
  });
  return scheduledIds;
}

afterEach(() =>
  Object.values(native)
    .filter(jest.isMockFunction)
    .forEach((mock) => mock.mockReset()),
);

describe('push service', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    native.getPermissionsAsync.mockResolvedValue(response);

    expect(await createPushService().getPermission()).toBe(expected);
  });

  it('creates a channel for the prompt on Android only', async () => {
    native.requestPermissionsAsync.mockResolvedValue({ granted: true });

    await createPushService().requestPermission();

    const expectedCount = Platform.OS === 'android' ? 1 : 0;
    expect(native.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedCount);
  });

  it('returns the native token', async () => {
    native.getPermissionsAsync.mockResolvedValue({ granted: true });
    native.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });

    expect(await createPushService().getToken()).toBe('token');
  });

  it('has no token without credentials', async () => {
    native.getPermissionsAsync.mockResolvedValue({ granted: true });
    native.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

    expect(await createPushService().getToken()).toBeNull();
  });

  it('suppresses the system’s banner and sound in the open app', async () => {
    createPushService();

    const [handler] = native.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({
      shouldShowBanner: false,
      shouldPlaySound: false,
    });
  });

  it('delivers the tap that launched the app', () => {
    const notification = createNotification({ category: 'reminder', path: '/points' });
    native.getLastNotificationResponse.mockReturnValue({ notification });
    const listener = jest.fn();

    createPushService().onMessage(listener);

    expect(listener.mock.calls).toMatchObject([[{ path: '/points', wasTapped: true }]]);
    expect(native.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('reads a message without data as a campaign without a target', () => {
    const listener = jest.fn();
    createPushService().onMessage(listener);

    native.addNotificationReceivedListener.mock.lastCall[0](createNotification(undefined));

    expect(listener.mock.calls).toEqual([
      [{ category: 'campaign', title: 'Title', body: '', path: null, wasTapped: false }],
    ]);
  });
});

describe('reminder scheduler', () => {
  it('keeps only the later of two concurrent replacements', async () => {
    const scheduledIds = trackScheduledIds();
    const { replaceAll } = createReminderScheduler();

    await Promise.all([replaceAll([createReminder('old')]), replaceAll([createReminder('new')])]);

    expect([...scheduledIds]).toEqual(['new']);
  });

  it('omits a reminder that is already due', async () => {
    const scheduledIds = trackScheduledIds();

    await createReminderScheduler().replaceAll([createReminder('past', 0), createReminder('next')]);

    expect([...scheduledIds]).toEqual(['next']);
  });
});

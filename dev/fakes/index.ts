export { createFakePushService } from './push';
export { createFakeReminderScheduler } from './reminders';

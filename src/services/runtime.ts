import { createCare } from './care';
import { createFeedingTimers } from './feedingTimers';
import { createMapPresence } from './map';
import { createNetworkMonitor } from './network';
import { createPushPermission } from './notifications/permission';
import { createReminderSchedule } from './notifications/reminderSchedule';
import { createPushToken } from './notifications/token';
import { createPreferences } from './preferences';
import { createQueryClient, LEDGER_QUERY_KEY, refreshQueries } from './queryCache';
import { createSession } from './session';
import { createToasts } from './toasts';
import type { Services } from './types';

/** The long-lived state of one running app, built on the services that the entry point provides. */
export function createRuntime(services: Services) {
  const network = createNetworkMonitor(services);
  const preferences = createPreferences(services.storage);
  const session = createSession(services);
  const care = createCare(services, session, network);
  const feedingTimers = createFeedingTimers(services, session, care);
  const pushPermission = createPushPermission(services, network);
  const pushToken = createPushToken(services, session, network, pushPermission);
  const reminderSchedule = createReminderSchedule(services, session, network);
  const mapPresence = createMapPresence(services, session, network);
  const toasts = createToasts(services.clock);
  const queryClient = createQueryClient();

  /** Loads what the first screen needs from storage. An unreadable value leaves its default. */
  async function restore(): Promise<void> {
    await Promise.allSettled([preferences.restore(), session.restore()]);
    await Promise.allSettled([care.restore(), feedingTimers.restore()]);
  }

  function refreshLedgerOnBalanceChange(): () => void {
    return session.store.subscribe(({ uid, profile }, { profile: previousProfile }) => {
      if (profile && previousProfile && profile.pointBalance !== previousProfile.pointBalance) {
        void refreshQueries(queryClient, [uid, LEDGER_QUERY_KEY]);
      }
    });
  }

  function removeChildQueries(childId: string): void {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(childId) });
  }

  /** Starts the listeners. Returns the function that stops them. */
  function start(): () => void {
    const stopFunctions = [
      network.start(),
      session.start(),
      care.start(),
      feedingTimers.start(),
      pushPermission.start(),
      pushToken.start(),
      reminderSchedule.start(),
      mapPresence.start(),
      refreshLedgerOnBalanceChange(),
      care.onChildRemoved(removeChildQueries),
      toasts.dismiss,
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    services,
    network,
    preferences,
    session,
    care,
    feedingTimers,
    pushPermission,
    pushToken,
    reminderSchedule,
    mapPresence,
    toasts,
    queryClient,
    restore,
    start,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;

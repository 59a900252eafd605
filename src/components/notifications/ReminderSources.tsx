import { useDeferredValue, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import type { Child } from '@/domain/children/schemas';
import { POINTS_PATH } from '@/domain/notifications/delivery';
import {
  BEDTIME_LEAD_MS,
  planBedtimeReminders,
  planDiaperReminders,
  planExpiryReminders,
} from '@/domain/notifications/reminders';
import { useProfile } from '@/hooks/auth/useSession';
import { useChildren } from '@/hooks/children/useChildren';
import { useChildText } from '@/hooks/children/useChildText';
import { useFormat } from '@/hooks/common/useFormat';
import { useDiaperStock } from '@/hooks/diapers/useDiaperStock';
import { useIsStartupComplete } from '@/hooks/notifications/useIsStartupComplete';
import { useNotificationText } from '@/hooks/notifications/useNotificationText';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useNextExpiry } from '@/hooks/rewards/usePoints';
import { usePredictionHistory } from '@/hooks/sleep/usePredictionHistory';
import { usePredictionText } from '@/hooks/sleep/usePredictionText';
import type { Reminder } from '@/services/types';

interface ScheduledRemindersProps extends Pick<Reminder, 'title' | 'body' | 'path'> {
  sourceId: string;
  dueTimes: number[];
}

/** Keeps one reminder scheduled for each of `dueTimes` while mounted. */
function ScheduledReminders({ sourceId, dueTimes, title, body, path }: ScheduledRemindersProps) {
  const { setReminders } = useRuntime().reminderSchedule;
  useEffect(() => {
    setReminders(
      sourceId,
      dueTimes.map((dueAt) => ({ id: `${sourceId}/${dueAt}`, dueAt, title, body, path })),
    );
    return () => setReminders(sourceId, []);
  }, [setReminders, sourceId, dueTimes, title, body, path]);
  return null;
}

function ExpiryReminders({ uid }: { uid: string }) {
  const { clock } = useRuntime().services;
  const { getExpiryText } = useNotificationText();
  const expiry = useNextExpiry(uid);
  if (!expiry) return null;
  return (
    <ScheduledReminders
      sourceId="expiry"
      dueTimes={planExpiryReminders(expiry.expiresOn, clock.getNow())}
      path={POINTS_PATH}
      {...getExpiryText(expiry)}
    />
  );
}

function DiaperReminders() {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { formatDate } = useFormat();
  const runOutDate = useDiaperStock()?.runOut?.date;
  if (!runOutDate) return null;
  return (
    <ScheduledReminders
      sourceId="diapers"
      dueTimes={planDiaperReminders(runOutDate, clock.getNow())}
      title={t('notifications.diapersTitle')}
      body={t('notifications.diapersBody', { date: formatDate(runOutDate, 'monthDay') })}
      path="/diapers"
    />
  );
}

function BedtimeReminders({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { clock } = useRuntime().services;
  const { getChildName } = useChildText();
  const { formatRoundedTime } = usePredictionText();
  // A save is shown first, and the plan follows.
  const entries = useDeferredValue(usePredictionHistory(child.id).entries);
  const dueTimes = useMemo(() => planBedtimeReminders(entries, clock.getNow()), [entries, clock]);
  const [firstDueAt] = dueTimes;
  if (firstDueAt === undefined) return null;
  return (
    <ScheduledReminders
      sourceId={`bedtime/${child.id}`}
      dueTimes={dueTimes}
      title={t('notifications.bedtimeTitle', { name: getChildName(child) })}
      body={t('notifications.bedtimeBody', {
        time: formatRoundedTime(firstDueAt + BEDTIME_LEAD_MS),
      })}
      path="/sleep"
    />
  );
}

function MemberReminders({
  uid,
  areCareRemindersOn,
}: {
  uid: string;
  areCareRemindersOn: boolean;
}) {
  const { setReminders } = useRuntime().reminderSchedule;
  const bornChildren = useChildren().children.filter(({ birthDate }) => birthDate !== null);

  // Replaces what an earlier launch scheduled, even when no source has a reminder now.
  useEffect(() => setReminders('launch', []), [setReminders]);

  return (
    <>
      <ExpiryReminders uid={uid} />
      {areCareRemindersOn && bornChildren.length > 0 && <DiaperReminders />}
      {areCareRemindersOn &&
        bornChildren.map((child) => <BedtimeReminders key={child.id} child={child} />)}
    </>
  );
}

/** Draws nothing. Each source of reminders is a component, so unmounting it cancels them. */
export function ReminderSources() {
  const profile = useProfile();
  const permission = usePushPermission();
  const isStartupComplete = useIsStartupComplete();
  if (!profile || permission !== 'granted' || !isStartupComplete) return null;
  return (
    <MemberReminders
      key={profile.id}
      uid={profile.id}
      areCareRemindersOn={profile.notifications.reminders}
    />
  );
}

import { router } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { type FeedingTimer, GUEST_TIMER_KEY } from '@/domain/timer/schemas';
import { useChildren } from '@/hooks/children/useChildren';
import { useToast } from '@/hooks/common/useToast';

import { useFeedingTimers } from './useFeedingTimers';

export interface TimerSelection {
  timerKey: string;
  timer: FeedingTimer | undefined;
  /** The child whose log receives the feed. Null without a born child. */
  childId: string | null;
}

/** The timer to show. `requestedChildId`, a route parameter, becomes the active child. */
export function useTimerSelection(requestedChildId: string | undefined): TimerSelection {
  const { care } = useRuntime();
  const { showFailure } = useToast();
  const { children, activeChild } = useChildren();
  const timers = useFeedingTimers();
  const requestedChild = children.find(({ id }) => id === requestedChildId);
  const childIdToSelect = requestedChild?.id;

  useEffect(() => {
    if (!childIdToSelect) return;
    // Clearing the parameter returns control to the child switcher.
    care
      .selectChild(childIdToSelect)
      .then(() => router.setParams({ childId: undefined }), showFailure);
  }, [care, childIdToSelect, showFailure]);

  const child = requestedChild ?? activeChild;
  const childId = child && (child.birthDate || timers[child.id]) ? child.id : null;
  // A timer that a guest started continues after sign-in, and is saved to the active child.
  const isGuestTimerShown = childId === null || (!timers[childId] && timers[GUEST_TIMER_KEY]);
  const timerKey = isGuestTimerShown ? GUEST_TIMER_KEY : childId;
  return { timerKey, timer: timers[timerKey], childId };
}

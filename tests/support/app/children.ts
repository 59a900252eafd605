import { screen, waitFor } from '@testing-library/react-native';

import { addCalendarDays, getLocalDate, getLocalDayStart } from '@/domain/time/calendar';

import { createMember } from '../backend';
import { createChild } from '../backendLog';
import { chooseDate, TestDatePicker } from './datePicker';
import { findControl, press } from './interactions';

export function getDateFromToday(dayOffset: number): string {
  return addCalendarDays(getLocalDate(Date.now()), dayOffset);
}

/** Presses the control named `name`, and confirms `date` in the picker that it opens. */
export async function pickDate(name: string | RegExp, date: string): Promise<void> {
  await press(name);
  await waitFor(() => screen.UNSAFE_getByType(TestDatePicker));
  chooseDate(new Date(getLocalDayStart(date)));
}

/** Haru, the active child, and Aki, both 10 days old. */
export async function createMemberWithTwins() {
  const member = await createMember();
  const birthDate = getDateFromToday(-10);
  const haru = await createChild(member.uid, { name: 'Haru', birthDate, isActive: true });
  const aki = await createChild(member.uid, { name: 'Aki', birthDate, isActive: false });
  return { member, haru, aki };
}

export function findSwitcher(childName: string) {
  return findControl(new RegExp(`^${childName}, .*Switch child$`));
}

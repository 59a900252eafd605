import { type DocumentData, serverTimestamp } from 'firebase/firestore';

export const START_AT = Date.UTC(2027, 0, 10);

const createSyncFields = () => ({
  userId: 'owner',
  deleted: false,
  updatedAt: new Date(),
  syncedAt: serverTimestamp(),
});

/** The fields that a push of a child writes. */
export const createChild = (fields: DocumentData = {}) => ({
  name: 'Haru',
  birthDate: '2026-08-31',
  dueDate: null,
  sex: 'unset',
  isActive: true,
  caregiverIds: [],
  memberNicknames: {},
  ...createSyncFields(),
  ...fields,
});

/** The fields that a push of an entry writes. */
export const createEntry = (fields: DocumentData = {}) => ({
  childId: 'ownChild',
  type: 'bath',
  startAt: new Date(START_AT),
  endAt: null,
  amountMl: null,
  weightKg: null,
  diaperKind: null,
  leftSec: null,
  rightSec: null,
  lastSide: null,
  temperatureC: null,
  heightCm: null,
  title: null,
  dose: null,
  reaction: null,
  note: null,
  supersedesEntryId: null,
  isAuthorRemoved: false,
  ...createSyncFields(),
  ...fields,
});

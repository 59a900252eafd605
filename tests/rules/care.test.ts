import { randomUUID } from 'node:crypto';

import type { DocumentData } from 'firebase/firestore';

import { CHILD_NAME_MAX_LENGTH } from '@/domain/children/schemas';
import {
  DOSE_MAX_LENGTH,
  entryTypeSchema,
  HEIGHT_CM_RANGE,
  MAX_ENTRY_DURATION_MS,
  MAX_SIDE_SEC,
  MILK_ML_RANGE,
  NOTE_MAX_LENGTH,
  reactionSchema,
  TEMPERATURE_C_RANGE,
  TITLE_MAX_LENGTH,
  WEIGHT_KG_RANGE,
} from '@/domain/log/schemas';
import { MINUTE_MS } from '@/domain/time/durations';

import { createChild, createEntry, START_AT } from '../support/rulesDocuments';
import { connectRules, expectAllowed, expectDenied } from '../support/rulesProject';

/** A role's name is its uid. */
type Role = 'owner' | 'otherMember' | 'userWithoutProfile' | 'guest';

const getFutureDate = (minuteCount: number) => new Date(Date.now() + minuteCount * MINUTE_MS);

const { connectAs, writeAsServer } = connectRules();

const write = (role: Role, path: string, fields: DocumentData) =>
  connectAs(role === 'guest' ? null : role)
    .doc(path)
    .set(fields);

/** Resolves with the path of a document that the owner has written. */
async function createDocument(collectionName: string, fields: DocumentData): Promise<string> {
  const path = `${collectionName}/${randomUUID()}`;
  await write('owner', path, fields);
  return path;
}

beforeAll(async () => {
  const documents = {
    'users/owner': {},
    'users/otherMember': {},
    'children/ownChild': createChild(),
    'children/sibling': createChild(),
    'children/deletedChild': createChild({ deleted: true }),
    'children/otherChild': createChild({ userId: 'otherMember' }),
    'children/orphanedChild': createChild({ userId: 'userWithoutProfile' }),
  };
  await Promise.all(Object.entries(documents).map(([path, fields]) => writeAsServer(path, fields)));
});

describe.each([
  ['children', createChild],
  ['logEntries', createEntry],
])('%s', (name, createFields) => {
  it('lets the owner create', () => expectAllowed(createDocument(name, createFields())));

  it('lets the owner write a tombstone', async () => {
    const path = await createDocument(name, createFields());
    await expectAllowed(write('owner', path, createFields({ deleted: true })));
  });

  it('lets a member read a missing document', () =>
    expectAllowed(connectAs('owner').doc(`${name}/missing`).get()));

  it('denies a guest a missing document', () =>
    expectDenied(connectAs(null).doc(`${name}/missing`).get()));

  it.each(['otherMember', 'guest'] as const)("denies %s a create in the owner's name", (role) =>
    expectDenied(write(role, `${name}/${randomUUID()}`, createFields())),
  );

  it.each(['otherMember', 'guest'] as const)('denies %s an update', async (role) => {
    const path = await createDocument(name, createFields());
    await expectDenied(write(role, path, createFields()));
  });

  it('denies another member taking a document over', async () => {
    const path = await createDocument(name, createFields());
    await expectDenied(write('otherMember', path, createFields({ userId: 'otherMember' })));
  });

  it('denies a missing field', () => {
    const { deleted: _deleted, ...fields } = createFields();
    return expectDenied(createDocument(name, fields));
  });

  it('denies a decreasing updatedAt', async () => {
    const path = await createDocument(name, createFields());
    await expectDenied(write('owner', path, createFields({ updatedAt: getFutureDate(-1) })));
  });

  it('accepts updatedAt 4 minutes ahead', () =>
    expectAllowed(createDocument(name, createFields({ updatedAt: getFutureDate(4) }))));

  it('denies updatedAt 6 minutes ahead', () =>
    expectDenied(createDocument(name, createFields({ updatedAt: getFutureDate(6) }))));

  it.each([{ syncedAt: new Date(0) }, { updatedAt: 1 }, { deleted: 'no' }, { role: 'admin' }])(
    'denies %j',
    (fields) => expectDenied(createDocument(name, createFields(fields))),
  );
});

describe('a child', () => {
  it.each([
    { name: '' },
    { name: 'あ'.repeat(CHILD_NAME_MAX_LENGTH) },
    { birthDate: null, dueDate: '2027-04-20' },
    { birthDate: '2024-02-29' },
    { birthDate: '2026-08-09' },
  ])('accepts %j', (fields) => expectAllowed(createDocument('children', createChild(fields))));

  it.each([
    { name: 'a'.repeat(CHILD_NAME_MAX_LENGTH + 1) },
    { name: [] },
    { birthDate: null },
    { birthDate: '2026-13-01' },
    { birthDate: '2026-02-29' },
    { birthDate: '2026-04-31' },
    { dueDate: '2027-04-00' },
    { dueDate: 20270420 },
    { sex: 'x' },
    { isActive: 1 },
  ])('denies %j', (fields) => expectDenied(createDocument('children', createChild(fields))));

  it('cannot be undeleted', () =>
    expectDenied(write('owner', 'children/deletedChild', createChild())));

  it('needs a profile', () =>
    expectDenied(
      write('userWithoutProfile', 'children/new', createChild({ userId: 'userWithoutProfile' })),
    ));
});

describe('an entry', () => {
  it.each([
    ...entryTypeSchema.options.map((type) => ({ type })),
    { amountMl: MILK_ML_RANGE.min },
    { amountMl: MILK_ML_RANGE.max },
    { weightKg: WEIGHT_KG_RANGE.min },
    { weightKg: WEIGHT_KG_RANGE.max },
    { leftSec: 0, rightSec: MAX_SIDE_SEC, lastSide: 'R' },
    { diaperKind: 'both' },
    { temperatureC: TEMPERATURE_C_RANGE.min },
    { temperatureC: TEMPERATURE_C_RANGE.max },
    { heightCm: HEIGHT_CM_RANGE.min },
    { heightCm: HEIGHT_CM_RANGE.max },
    { title: 'あ'.repeat(TITLE_MAX_LENGTH) },
    { dose: 'あ'.repeat(DOSE_MAX_LENGTH) },
    ...reactionSchema.options.map((reaction) => ({ reaction })),
    { endAt: new Date(START_AT + MAX_ENTRY_DURATION_MS) },
  ])('accepts %j', (fields) => expectAllowed(createDocument('logEntries', createEntry(fields))));

  it.each([
    { type: 'walk' },
    { childId: 1 },
    { startAt: START_AT },
    { endAt: new Date(START_AT - 1) },
    { endAt: new Date(START_AT + MAX_ENTRY_DURATION_MS + 1) },
    { amountMl: MILK_ML_RANGE.min - 1 },
    { amountMl: MILK_ML_RANGE.max + 1 },
    { amountMl: '120' },
    { weightKg: WEIGHT_KG_RANGE.min - 0.01 },
    { weightKg: WEIGHT_KG_RANGE.max + 0.01 },
    { leftSec: -1 },
    { rightSec: MAX_SIDE_SEC + 1 },
    { lastSide: 'left' },
    { diaperKind: 'dry' },
    { temperatureC: TEMPERATURE_C_RANGE.min - 0.1 },
    { temperatureC: TEMPERATURE_C_RANGE.max + 0.1 },
    { heightCm: HEIGHT_CM_RANGE.min - 0.1 },
    { heightCm: HEIGHT_CM_RANGE.max + 0.1 },
    { title: 'a'.repeat(TITLE_MAX_LENGTH + 1) },
    { title: [] },
    { dose: 'a'.repeat(DOSE_MAX_LENGTH + 1) },
    { reaction: 'loved' },
  ])('denies %j', (fields) => expectDenied(createDocument('logEntries', createEntry(fields))));

  it('accepts a Japanese note of the maximum length', () =>
    expectAllowed(
      createDocument('logEntries', createEntry({ note: 'あ'.repeat(NOTE_MAX_LENGTH) })),
    ));

  it('denies a longer note', () =>
    expectDenied(
      createDocument('logEntries', createEntry({ note: 'a'.repeat(NOTE_MAX_LENGTH + 1) })),
    ));

  it.each([
    ["another member's child", 'otherChild'],
    ['a deleted child', 'deletedChild'],
    ['a missing child', 'missing'],
  ])('is denied for %s', (_name, childId) =>
    expectDenied(createDocument('logEntries', createEntry({ childId }))),
  );

  describe('with the ID of an imported entry', () => {
    const createPath = () => `logEntries/import-${randomUUID()}`;

    it('cannot be created', () => expectDenied(write('owner', createPath(), createEntry())));

    it('can be edited', async () => {
      const path = createPath();
      await writeAsServer(path, createEntry());
      await expectAllowed(write('owner', path, createEntry({ note: 'Edited' })));
    });
  });

  it('cannot change its child', async () => {
    const path = await createDocument('logEntries', createEntry());
    await expectDenied(write('owner', path, createEntry({ childId: 'sibling' })));
  });

  it('needs a profile', () => {
    const entry = createEntry({ userId: 'userWithoutProfile', childId: 'orphanedChild' });
    return expectDenied(write('userWithoutProfile', 'logEntries/new', entry));
  });
});

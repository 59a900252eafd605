import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Child } from '../../../src/domain/children/schemas';
import { compareChildren, findActiveChild } from '../../../src/domain/children/selection';
import {
  addToCell,
  getPublishedCounts,
  getTallyId,
  mapTallySchema,
  type MapPosition,
  type MapTally,
  type MeshCounts,
} from '../../../src/domain/map/publishing';
import { readMemberChildren } from '../children/childStore';
import { parseOptionalDocument } from '../shared/documents';
import { presenceSchema, serializePresence, type Presence } from './presence';

interface TallyChange extends MapTally {
  previousCellCounts: MeshCounts;
}

export async function readPresence(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Presence | null> {
  const snapshot = await transaction.get(firestore.doc(`mapPresence/${uid}`));
  return parseOptionalDocument(presenceSchema, snapshot);
}

/** The child that a newly signed-in device would select. */
export async function readActiveChild(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): Promise<Child | null> {
  const children = await readMemberChildren(firestore, transaction, uid);
  return findActiveChild(children.sort(compareChildren), null);
}

/** Applies the move to the one or two tallies that it touches. The keys are tally IDs. */
async function readTallyChanges(
  firestore: Firestore,
  transaction: Transaction,
  origin: MapPosition | null,
  destination: MapPosition | null,
): Promise<Map<string, TallyChange>> {
  const changes = new Map<string, TallyChange>();
  if (origin?.cellId === destination?.cellId && origin?.ageBand === destination?.ageBand) {
    return changes;
  }

  async function addDelta(position: MapPosition, delta: number) {
    const tallyId = getTallyId(position);
    let change = changes.get(tallyId);
    if (!change) {
      const snapshot = await transaction.get(firestore.doc(`mapTallies/${tallyId}`));
      const cellCounts = parseOptionalDocument(mapTallySchema, snapshot)?.cellCounts ?? {};
      change = { ageBand: position.ageBand, cellCounts, previousCellCounts: cellCounts };
    }
    const cellCounts = addToCell(change.cellCounts, position.cellId, delta);
    changes.set(tallyId, { ...change, cellCounts });
  }

  if (origin) await addDelta(origin, -1);
  if (destination) await addDelta(destination, 1);
  return changes;
}

/**
 * Writes only the codes whose published count differs. The tally's lock covers every code of its
 * square, so `mapCounts/{ageBand}` needs no read.
 */
function publishTallyChange(firestore: Firestore, transaction: Transaction, change: TallyChange) {
  const previousCounts = getPublishedCounts(change.previousCellCounts);
  const nextCounts = getPublishedCounts(change.cellCounts);
  const changedCodes = Object.keys({ ...previousCounts, ...nextCounts }).filter(
    (code) => previousCounts[code] !== nextCounts[code],
  );
  // Merging an empty map would replace all of the band's counts.
  if (changedCodes.length === 0) return;
  const counts = Object.fromEntries(
    changedCodes.map((code) => [code, nextCounts[code] ?? FieldValue.delete()]),
  );
  transaction.set(firestore.doc(`mapCounts/${change.ageBand}`), { counts }, { merge: true });
}

/**
 * The only writer of presence, tallies and published counts. Null stands for no presence. It reads
 * before it writes, so it must precede the transaction's other writes.
 */
export async function replacePresence(
  firestore: Firestore,
  transaction: Transaction,
  previousPresence: Presence | null,
  nextPresence: Presence | null,
): Promise<void> {
  const changes = await readTallyChanges(firestore, transaction, previousPresence, nextPresence);
  for (const [tallyId, change] of changes) {
    const { ageBand, cellCounts } = change;
    const tallyRef = firestore.doc(`mapTallies/${tallyId}`);
    if (Object.keys(cellCounts).length === 0) transaction.delete(tallyRef);
    else transaction.set(tallyRef, { ageBand, cellCounts });
    publishTallyChange(firestore, transaction, change);
  }

  if (nextPresence) {
    const presenceRef = firestore.doc(`mapPresence/${nextPresence.userId}`);
    transaction.set(presenceRef, serializePresence(nextPresence));
  } else if (previousPresence) {
    transaction.delete(firestore.doc(`mapPresence/${previousPresence.userId}`));
  }
}

import { presenceSchema } from '../../functions/src/map/presence';
import {
  handleReconcilePresence,
  handleReviewPresence,
} from '../../functions/src/map/reconcilePresence';
import { handleUpdatePresence } from '../../functions/src/map/updatePresence';
import { parseOptionalDocument } from '../../functions/src/shared/documents';
import type { Child } from '../../src/domain/children/schemas';
import { mapCountsSchema } from '../../src/domain/map/schemas';
import { connectHandlers, NOW } from './backendHandlers';

export const TOKYO_CELL_ID = '5339461';
export const OSAKA_CELL_ID = '5235032';
/** In the band 3-5 at `NOW`, and until 2027-03-01. */
export const BIRTH_DATE = '2026-09-01';

/** The map's handlers in an emulator project of their own, whose map is emptied before each test. */
export function connectMapHandlers() {
  const backend = connectHandlers();
  const { firestore } = backend;

  async function clearMap() {
    for (const name of ['mapPresence', 'mapTallies', 'mapCounts']) {
      await firestore.recursiveDelete(firestore.collection(name));
    }
  }
  beforeEach(clearMap);

  const writeChild = (uid: string, childKey: string, fields: Partial<Child>) =>
    firestore
      .doc(`children/${uid}-${childKey}`)
      .set({ userId: uid, name: '', isActive: true, deleted: false, ...fields });

  /** An opted-in member, whose child has the key `first`. */
  async function createFamily(child: Partial<Child> = { birthDate: BIRTH_DATE }) {
    const uid = await backend.createProfile();
    await backend.updateDocument(`users/${uid}`, { mapVisible: true });
    await writeChild(uid, 'first', child);
    return uid;
  }

  const updatePresence = (uid: string, cellId = TOKYO_CELL_ID, now = NOW) =>
    handleUpdatePresence(firestore, now, uid, { cellId });

  async function createPresentFamily(child?: Partial<Child>, now = NOW) {
    const uid = await createFamily(child);
    await updatePresence(uid, TOKYO_CELL_ID, now);
    return uid;
  }

  async function readCounts(ageBand = '3-5') {
    const snapshot = await firestore.doc(`mapCounts/${ageBand}`).get();
    return parseOptionalDocument(mapCountsSchema, snapshot)?.counts ?? {};
  }

  return {
    ...backend,
    clearMap,
    writeChild,
    createFamily,
    createPresentFamily,
    updatePresence,
    readCounts,
    readPresence: async (uid: string) =>
      parseOptionalDocument(presenceSchema, await firestore.doc(`mapPresence/${uid}`).get()),
    reconcilePresence: (uid: string, now = NOW) => handleReconcilePresence(firestore, now, uid),
    reviewPresence: (now: number) => handleReviewPresence(firestore, now),
  };
}

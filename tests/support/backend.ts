import { randomInt, randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  query,
  setDoc,
  updateDoc,
  where,
  writeBatch,
  type DocumentData,
} from 'firebase/firestore/lite';
import { z } from 'zod';

import { PROJECT_ID, TEST_PORTS } from '../../dev/emulatorConfig';
import { profileSchema } from '../../src/domain/accounts/schemas';
import { childSchema, type Child } from '../../src/domain/children/schemas';
import { getLotExpiryDate } from '../../src/domain/points/expiry';
import { pointLotSchema, pointTxnSchema, type Product } from '../../src/domain/points/schemas';
import { getCheckDigit } from '../../src/domain/points/serial';
import { orderSchema, prizeSchema, type Prize } from '../../src/domain/rewards/schemas';

export const EMULATOR_HOST = '127.0.0.1';

export const SHIPPING_ADDRESS = {
  shipName: 'Hanako Sato',
  postalCode: '0600808',
  address: 'Kita 8 Nishi 5, Kita-ku, Sapporo',
  phone: '09012345678',
};

interface ProfileOptions {
  nickname?: string;
  pointBalance?: number;
  /** When `pointBalance` was earned. The default is now. */
  earnedAt?: number;
  child?: Partial<Pick<Child, 'name' | 'birthDate' | 'dueDate' | 'sex'>>;
}

interface SerialOptions {
  points?: number;
  state?: 'unused' | 'used' | 'void';
  product?: Partial<Product>;
}

/** A random serial with a valid check digit, unknown to the server. */
export function generateSerialCode(): string {
  const digits = Array.from({ length: 16 }, () => randomInt(10)).join('');
  return `${digits}${getCheckDigit(digits)}`;
}

/** An Auth user without a profile, as an interrupted sign-up leaves it. */
export async function createAuthUser() {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'test-password' };
  const response = await fetch(
    `http://${EMULATOR_HOST}:${TEST_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=demo-key`,
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ ...credentials, returnSecureToken: true }),
    },
  );
  const { localId, idToken } = z
    .object({ localId: z.string(), idToken: z.string() })
    .parse(await response.json());
  return { uid: localId, idToken, ...credentials };
}

/**
 * Factories and readers on one project of the Firestore emulator, bypassing the rules. They use
 * the Lite SDK because it loads under every jest preset and leaves no connection open.
 */
export function connectBackend(projectId: string) {
  const firestore = getFirestore(initializeApp({ projectId }, `backend-${randomUUID()}`));
  connectFirestoreEmulator(firestore, EMULATOR_HOST, TEST_PORTS.firestore, {
    mockUserToken: 'owner',
  });

  const writeDocument = (path: string, fields: DocumentData) =>
    setDoc(doc(firestore, path), fields);

  async function writeDocuments(documents: { path: string; fields: DocumentData }[]) {
    const batch = writeBatch(firestore);
    for (const { path, fields } of documents) batch.set(doc(firestore, path), fields);
    await batch.commit();
  }

  const updateDocument = (path: string, fields: DocumentData) =>
    updateDoc(doc(firestore, path), fields);

  /** Undefined if the document is missing. */
  async function readDocument(path: string): Promise<DocumentData | undefined> {
    const snapshot = await getDoc(doc(firestore, path));
    return snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : undefined;
  }

  async function readMatchingDocuments(collectionName: string, field: string, value: string) {
    const { docs } = await getDocs(
      query(collection(firestore, collectionName), where(field, '==', value)),
    );
    return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  }

  const readOwnedDocuments = (collectionName: string, uid: string) =>
    readMatchingDocuments(collectionName, 'userId', uid);

  /** Writes `users/{uid}`, with one lot and one transaction that account for its balance. */
  async function createProfile(options: ProfileOptions & { uid?: string; email?: string } = {}) {
    const { uid = randomUUID(), pointBalance = 0, earnedAt = Date.now(), child } = options;
    const createdAt = new Date(earnedAt);
    await writeDocument(`users/${uid}`, {
      authSubject: uid,
      email: options.email ?? `${uid}@example.com`,
      nickname: options.nickname ?? 'Hana',
      prefecture: '13',
      pointBalance,
      mapVisible: false,
      createdAt,
    });
    if (pointBalance > 0) {
      await writeDocument(`pointLots/${randomUUID()}`, {
        userId: uid,
        remainingPoints: pointBalance,
        isOpen: true,
        expiresOn: getLotExpiryDate(earnedAt),
        earnedAt: createdAt,
      });
      await writeDocument(`pointTxns/${randomUUID()}`, {
        userId: uid,
        delta: pointBalance,
        kind: 'adjust',
        createdAt,
      });
    }
    if (child) {
      await writeDocument(`children/${randomUUID()}`, {
        userId: uid,
        name: 'Haru',
        birthDate: null,
        dueDate: null,
        sex: 'unset',
        isActive: true,
        updatedAt: createdAt,
        deleted: false,
        ...child,
      });
    }
    return uid;
  }

  async function createProduct(overrides: Partial<Product> = {}): Promise<Product> {
    const { id, ...fields }: Product = {
      id: randomUUID(),
      name: 'Dakko Tape M',
      nameJa: null,
      category: 'diaper',
      line: 'tape',
      size: 'M',
      pieceCount: 62,
      minWeightKg: 6,
      maxWeightKg: 11,
      minAgeMonths: 4,
      ...overrides,
    };
    await writeDocument(`products/${id}`, fields);
    return { id, ...fields };
  }

  async function createSerial({ points = 10, state = 'unused', ...options }: SerialOptions = {}) {
    const code = generateSerialCode();
    const product = await createProduct(options.product);
    await writeDocument(`serials/${code}`, { productId: product.id, points, state });
    return { code, points, product };
  }

  /** The default title is unique, so that a test can find its prize among those of other tests. */
  async function createPrize(overrides: Partial<Prize> = {}): Promise<Prize> {
    const { id, ...fields } = prizeSchema.parse({
      id: randomUUID(),
      title: `Prize ${randomUUID().slice(0, 8)}`,
      imageUrl: 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>',
      cost: 80,
      stock: 10,
      activeFrom: '2020-01-01',
      activeTo: '2099-12-31',
      ...overrides,
    });
    await writeDocument(`prizes/${id}`, fields);
    return { id, ...fields };
  }

  const readProfile = async (uid: string) =>
    profileSchema.parse(await readDocument(`users/${uid}`));

  return {
    writeDocument,
    writeDocuments,
    readMatchingDocuments,
    updateDocument,
    readDocument,
    createProfile,
    createProduct,
    createSerial,
    createPrize,
    readProfile,
    readPointBalance: async (uid: string) => (await readProfile(uid)).pointBalance,
    readPrize: async (id: string) => prizeSchema.parse(await readDocument(`prizes/${id}`)),
    readChildren: async (uid: string) =>
      childSchema.array().parse(await readOwnedDocuments('children', uid)),
    readOrders: async (uid: string) =>
      orderSchema.array().parse(await readOwnedDocuments('orders', uid)),
    readPointLots: async (uid: string) =>
      pointLotSchema.array().parse(await readOwnedDocuments('pointLots', uid)),
    /** Oldest first. */
    readPointTxns: async (uid: string) =>
      pointTxnSchema
        .array()
        .parse(await readOwnedDocuments('pointTxns', uid))
        .sort((first, second) => first.createdAt - second.createdAt),
  };
}

export const {
  writeDocument,
  writeDocuments,
  readMatchingDocuments,
  updateDocument,
  readDocument,
  createProfile,
  createProduct,
  createSerial,
  createPrize,
  readProfile,
  readPointBalance,
  readChildren,
  readOrders,
  readPointTxns,
} = connectBackend(PROJECT_ID);

/** An Auth user with a profile. */
export async function createMember(options: ProfileOptions = {}) {
  const user = await createAuthUser();
  await createProfile({ ...options, uid: user.uid, email: user.email });
  return user;
}

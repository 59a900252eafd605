import { generateSerialCode } from '../support/backend';
import { connectHandlers, describeRefusal, NOW, parseJapanTime } from '../support/backendHandlers';

const backend = connectHandlers();
const { createProfile, createSerial, earnPoints, registerSerial } = backend;

describe('an unused serial', () => {
  it('becomes used by the member', async () => {
    const uid = await createProfile();
    const { code } = await createSerial();

    await registerSerial(uid, code);

    expect(await backend.readDocument(`serials/${code}`)).toMatchObject({
      state: 'used',
      usedBy: uid,
    });
  });

  it('adds a transaction that names the product', async () => {
    const uid = await createProfile();
    const { code } = await createSerial({ product: { name: 'Wipes', category: 'goods' } });

    await registerSerial(uid, code);

    expect(await backend.readPointTxns(uid)).toMatchObject([
      { kind: 'earn', delta: 10, serialCode: code, product: { name: 'Wipes', category: 'goods' } },
    ]);
  });

  it('adds a lot that lasts 24 months', async () => {
    const uid = await createProfile();

    await earnPoints(uid, 10);

    expect(await backend.readPointLots(uid)).toMatchObject([
      { remainingPoints: 10, isOpen: true, expiresOn: '2029-01-10', earnedAt: NOW },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['used', 'serialUsed'],
    ['void', 'serialVoid'],
  ] as const)('refuses a %s serial and keeps the balance', async (state, reason) => {
    const uid = await createProfile();
    const { code } = await createSerial({ state });

    await expect(registerSerial(uid, code)).rejects.toMatchObject(describeRefusal(reason));
    expect(await backend.readPointBalance(uid)).toBe(0);
  });

  it.each([
    ['49073126588402131', 'serialUnknown'],
    ['49073126588402132', 'serialMalformed'],
    ['4907312658840213', 'serialMalformed'],
  ] as const)('refuses code=%s with %s', async (code, reason) => {
    const uid = await createProfile();

    await expect(registerSerial(uid, code)).rejects.toMatchObject(describeRefusal(reason));
  });
});

describe('retries', () => {
  async function createRegistration() {
    const uid = await createProfile();
    const { code } = await createSerial();
    return { uid, code, result: await registerSerial(uid, code, { requestId: 'first' }) };
  }

  it('replays the result for the same requestId and credits once', async () => {
    const { uid, code, result } = await createRegistration();

    expect(await registerSerial(uid, code, { requestId: 'first' })).toEqual(result);
    expect(await backend.readPointBalance(uid)).toBe(10);
  });

  it('refuses a new requestId', async () => {
    const { uid, code } = await createRegistration();

    await expect(registerSerial(uid, code)).rejects.toMatchObject(describeRefusal('serialUsed'));
  });

  it("refuses another member's requestId", async () => {
    const { code } = await createRegistration();

    const retry = registerSerial(await createProfile(), code, { requestId: 'first' });

    await expect(retry).rejects.toMatchObject(describeRefusal('serialUsed'));
  });
});

describe('after 30 serials by 08:50 Japan time', () => {
  const now = parseJapanTime('2027-01-10T08:50');
  let uid: string;
  let lastCode: string;

  beforeAll(async () => {
    uid = await createProfile();
    for (let index = 0; index < 30; index += 1) {
      lastCode = (await createSerial()).code;
      await registerSerial(uid, lastCode, { now, requestId: 'first' });
    }
  });

  it('refuses the 31st at 09:05, when the UTC date has changed', async () => {
    const registration = earnPoints(uid, 10, parseJapanTime('2027-01-10T09:05'));

    await expect(registration).rejects.toMatchObject(describeRefusal('dailyLimitReached'));
  });

  it('replays a retry of the 30th', async () => {
    const result = await registerSerial(uid, lastCode, { now, requestId: 'first' });

    expect(result.points).toBe(10);
  });

  it('accepts the 31st at 00:05 the next day', async () => {
    const result = await earnPoints(uid, 10, parseJapanTime('2027-01-11T00:05'));

    expect(result.pointBalance).toBe(310);
  });
});

describe('unknown codes', () => {
  async function createMemberWithUnknownCodes(unknownCodeCount: number) {
    const uid = await createProfile();
    for (let index = 0; index < unknownCodeCount; index += 1) {
      const registration = registerSerial(uid, generateSerialCode());
      await expect(registration).rejects.toMatchObject(describeRefusal('serialUnknown'));
    }
    return uid;
  }

  it('accepts a serial after 9', async () => {
    const uid = await createMemberWithUnknownCodes(9);

    expect((await earnPoints(uid, 10)).pointBalance).toBe(10);
  });

  it('locks registration after 10', async () => {
    const uid = await createMemberWithUnknownCodes(10);

    await expect(earnPoints(uid, 10)).rejects.toMatchObject(describeRefusal('registrationLocked'));
  });

  it('unlocks registration the next day', async () => {
    const uid = await createMemberWithUnknownCodes(10);

    const result = await earnPoints(uid, 10, parseJapanTime('2027-01-11T00:00'));

    expect(result.pointBalance).toBe(10);
  });
});

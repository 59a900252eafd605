import {
  createAuthUser,
  createMember,
  createPrize,
  createSerial,
  readChildren,
  readDocument,
  readOrders,
  readPointBalance,
  SHIPPING_ADDRESS,
} from '../support/backend';
import { callFunction } from '../support/backendCallables';

const SIGN_UP = { nickname: 'Hana', prefecture: '13', hasAcceptedTerms: true };
const REGISTRATION = { code: '49073126588402131', requestId: 'r1' };
const ORDER = {
  prizeId: 'p1',
  shippingAddress: SHIPPING_ADDRESS,
  expectedCost: 80,
  requestId: 'r1',
};

describe('access', () => {
  const MEMBER_CALLS: [string, object][] = [
    ['registerSerial', REGISTRATION],
    ['placeOrder', ORDER],
    ['cancelOrder', { orderId: 'o1' }],
  ];

  it.each([['completeSignUp', SIGN_UP], ...MEMBER_CALLS])(
    '%s refuses a guest',
    async (name, data) => {
      expect((await callFunction(null, name, data)).outcome).toBe('signInRequired');
    },
  );

  it.each(MEMBER_CALLS)('%s refuses a user without a profile', async (name, data) => {
    expect((await callFunction(await createAuthUser(), name, data)).outcome).toBe('profileMissing');
  });
});

describe('validation', () => {
  const withAddress = (fields: object) => ({
    ...ORDER,
    shippingAddress: { ...SHIPPING_ADDRESS, ...fields },
  });

  it.each([
    ['completeSignUp', 'no payload', null],
    ['completeSignUp', 'a blank nickname', { ...SIGN_UP, nickname: '\u3000' }],
    ['completeSignUp', 'a 21-character nickname', { ...SIGN_UP, nickname: 'a'.repeat(21) }],
    ['completeSignUp', 'an unknown prefecture', { ...SIGN_UP, prefecture: '48' }],
    ['completeSignUp', 'unaccepted terms', { ...SIGN_UP, hasAcceptedTerms: false }],
    ['completeSignUp', 'a child without a date', { ...SIGN_UP, child: { name: 'Haru' } }],
    ['completeSignUp', 'February 30', { ...SIGN_UP, child: { birthDate: '2026-02-30' } }],
    ['registerSerial', 'a numeric code', { ...REGISTRATION, code: 4907 }],
    ['registerSerial', 'no requestId', { code: REGISTRATION.code }],
    ['placeOrder', 'a prizeId with a slash', { ...ORDER, prizeId: 'a/b/c' }],
    ['placeOrder', 'a negative expectedCost', { ...ORDER, expectedCost: -80 }],
    ['placeOrder', 'a 6-digit postal code', withAddress({ postalCode: '060080' })],
    ['placeOrder', 'a blank address', withAddress({ address: ' ' })],
    ['cancelOrder', 'an empty orderId', { orderId: '' }],
  ])('%s refuses %s', async (name, _description, data) => {
    expect((await callFunction(await createAuthUser(), name, data)).outcome).toBe('invalidRequest');
  });
});

describe('accepted calls', () => {
  it('completeSignUp takes the e-mail from the token and no balance from the payload', async () => {
    const user = await createAuthUser();

    await callFunction(user, 'completeSignUp', {
      ...SIGN_UP,
      email: 'a@example.com',
      pointBalance: 9,
    });

    expect(await readDocument(`users/${user.uid}`)).toMatchObject({
      authSubject: user.uid,
      email: user.email,
      nickname: 'Hana',
      prefecture: '13',
      pointBalance: 0,
      mapVisible: false,
    });
    expect(await readChildren(user.uid)).toEqual([]);
  });

  it('registerSerial returns the points, the balance and the product', async () => {
    const member = await createMember({ pointBalance: 5 });
    const { code } = await createSerial({ points: 10 });

    const { result } = await callFunction(member, 'registerSerial', { code, requestId: 'r1' });

    expect(result).toMatchObject({
      points: 10,
      pointBalance: 15,
      product: { name: 'Dakko Tape M' },
    });
  });

  it('placeOrder stores the postal code and the phone number as digits', async () => {
    const member = await createMember({ pointBalance: 100 });
    const prize = await createPrize();
    const typedNumbers = { postalCode: '〒０６０－０８０８', phone: '+81 90-1234-5678' };

    await callFunction(member, 'placeOrder', {
      ...ORDER,
      prizeId: prize.id,
      shippingAddress: { ...SHIPPING_ADDRESS, ...typedNumbers },
    });

    expect(await readOrders(member.uid)).toMatchObject([
      { postalCode: '0600808', phone: '09012345678' },
    ]);
  });

  it('cancelOrder refunds an order of placeOrder', async () => {
    const member = await createMember({ pointBalance: 100 });
    const prize = await createPrize();
    const placement = await callFunction(member, 'placeOrder', { ...ORDER, prizeId: prize.id });

    const { result } = await callFunction(member, 'cancelOrder', {
      orderId: placement.result?.orderId,
    });

    expect(result).toEqual({ pointBalance: 100 });
    expect(await readPointBalance(member.uid)).toBe(100);
  });
});

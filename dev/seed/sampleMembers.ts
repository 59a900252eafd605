import type { CompleteSignUpRequest } from '../../src/domain/accounts/schemas';
import type { Child } from '../../src/domain/children/schemas';
import type { Order } from '../../src/domain/rewards/schemas';
import { addCalendarDays, addCalendarMonths } from '../../src/domain/time/calendar';
import type { HistoryEvent, PackEvent } from './memberHistory';
import { SAMPLE_SERIALS, type TestLoginKey } from './samples';

export interface SampleMember {
  signUp: Omit<CompleteSignUpRequest, 'hasAcceptedTerms'>;
  /** The name and sex of a second child with the first one's dates. */
  twin?: Pick<Child, 'name' | 'sex'>;
  history: HistoryEvent[];
}

export const SAMPLE_SHIPPING_ADDRESS = {
  shipName: 'Yui Sato',
  postalCode: '1540000',
  address: '1-2-3 Umibe, Setagaya-ku, Tokyo',
  phone: '09000000000',
};

function createPacks(productId: string, points: number, daysAgoList: number[]): PackEvent[] {
  return daysAgoList.map((daysAgo) => ({ kind: 'pack', daysAgo, productId, points }));
}

function createHanaOrder(prizeId: string, state: Order['state'], daysAgo: number): HistoryEvent {
  return { kind: 'order', daysAgo, prizeId, state, shippingAddress: SAMPLE_SHIPPING_ADDRESS };
}

/** Earns 510 points and spends 170. */
const HANA_HISTORY: HistoryEvent[] = [
  // An older sibling's last diapers: 190 points. The orders leave 20, which expire in two months.
  ...createPacks('pants-l', 10, [810, 800, 791, 780, 769, 760, 749, 738]),
  ...createPacks('pants-xl', 10, [725, 701, 686]),
  ...createPacks('pants-xl', 40, [714, 670]),

  ...createPacks('tape-nb', 40, [150, 142]),
  ...createPacks('tape-nb', 10, [126, 119, 111]),
  ...createPacks('tape-s', 10, [103, 94, 86, 75, 67, 58, 48, 39, 30, 21, 12]),
  ...createPacks('tape-m', 40, [2]),
  ...createPacks('wipes', 5, [141, 121, 104, 85, 66, 50, 31, 14]),
  ...createPacks('nursing-pads', 5, [138, 96, 44]),
  ...createPacks('baby-lotion', 5, [25]),

  createHanaOrder('bib', 'delivered', 100),
  createHanaOrder('wooden-rattle', 'cancelled', 18),
  createHanaOrder('baby-socks', 'shipped', 4),
  createHanaOrder('sticker-sheet', 'placed', 1),
];

const USED_SAMPLE_PACKS = SAMPLE_SERIALS.filter(({ state }) => state === 'used').map(
  ({ code, productId, points }): PackEvent => ({
    kind: 'pack',
    daysAgo: 3,
    code,
    productId,
    points,
  }),
);

export function createSampleMembers(today: string): Record<TestLoginKey, SampleMember> {
  const getBirthDate = (ageMonths: number, ageDays: number) =>
    addCalendarMonths(addCalendarDays(today, -ageDays), -ageMonths);

  return {
    hana: {
      signUp: {
        nickname: 'hana mama',
        prefecture: '13',
        child: { name: 'Hana', sex: 'f', birthDate: getBirthDate(4, 12) },
      },
      history: HANA_HISTORY,
    },
    papa: { signUp: { nickname: 'hana papa', prefecture: '13' }, history: [] },
    zero: {
      signUp: {
        nickname: 'sora',
        prefecture: '01',
        child: { name: '', sex: 'unset', dueDate: addCalendarDays(today, 98) },
      },
      history: [],
    },
    fifty: {
      signUp: {
        nickname: 'mikan',
        prefecture: '38',
        child: { name: 'Ren', sex: 'm', birthDate: getBirthDate(3, 5) },
      },
      history: [...createPacks('tape-s', 10, [40, 31, 22, 12]), ...USED_SAMPLE_PACKS],
    },
    hundred: {
      signUp: {
        nickname: 'kuma papa',
        prefecture: '27',
        child: { name: 'Mei', sex: 'f', birthDate: getBirthDate(3, 9) },
      },
      history: [
        ...createPacks('tape-nb', 40, [92]),
        ...createPacks('tape-s', 10, [54, 45, 35, 26, 16, 6]),
      ],
    },
    twins: {
      signUp: {
        nickname: 'futago mama',
        prefecture: '14',
        child: { name: 'Aoi', sex: 'f', birthDate: getBirthDate(7, 3) },
      },
      twin: { name: 'Haru', sex: 'm' },
      history: createPacks('tape-m', 10, [26, 21, 17, 12, 8, 3]),
    },
  };
}

import { needsNotice } from '@/domain/chat/notices';
import { getRoomPath, listOwnRoomIds } from '@/domain/chat/rooms';
import type { ChatMessage } from '@/domain/chat/schemas';
import { buildTimeline, hasOverlap, mergePage } from '@/domain/chat/timeline';
import { containsBlockedWord } from '@/domain/chat/wordFilter';
import { AGE_BANDS } from '@/domain/children/ageBands';
import { parseAppPath } from '@/domain/notifications/delivery';

function createMessage(createdAt: number, fields: Partial<ChatMessage> = {}): ChatMessage {
  const content = { userId: 'yuki', nickname: 'Yuki', text: 'Hi', hidden: false, deleted: false };
  return { id: `message-${createdAt}`, roomId: '3-5', createdAt, ...content, ...fields };
}

const createMessages = (...times: number[]) => times.map((time) => createMessage(time));
const createFullPage = (...times: number[]) => ({
  messages: createMessages(...times),
  isFull: true,
});

describe('rooms', () => {
  it('lists each band of the children once, youngest first', () => {
    const children = ['2026-09-01', '2026-09-01', null].map((birthDate) => ({ birthDate }));
    expect(listOwnRoomIds(children, '2027-01-10')).toEqual(['prenatal', '3-5']);
  });

  it.each(AGE_BANDS)('gives room %s a path that a notification can open', (band) => {
    expect(parseAppPath(getRoomPath(band))).toBe(`/chat/${band}`);
  });
});

describe('mergePage', () => {
  it('keeps a message that left the newest page', () => {
    const merged = mergePage(createMessages(1, 2, 3), createFullPage(2, 3, 4), null);
    expect(merged).toEqual(createMessages(1, 2, 3, 4));
  });

  it('removes a hidden message without duplicating the one that refills the page', () => {
    const merged = mergePage(createMessages(1, 2, 3, 4, 5), createFullPage(2, 3, 5), null);
    expect(merged).toEqual(createMessages(1, 2, 3, 5));
  });

  it('puts an earlier page before its cursor', () => {
    const merged = mergePage(createMessages(3, 4), createFullPage(1, 2), createMessage(3));
    expect(merged).toEqual(createMessages(1, 2, 3, 4));
  });

  it('removes the first message of the room when it is hidden', () => {
    const page = { messages: createMessages(2), isFull: false };
    const merged = mergePage(createMessages(1, 2, 3), page, createMessage(3));
    expect(merged).toEqual(createMessages(2, 3));
  });

  it('orders messages of the same instant by ID', () => {
    const first = createMessage(1, { id: 'a' });
    const second = createMessage(1, { id: 'b' });
    const merged = mergePage([first, second], { messages: [second], isFull: true }, null);
    expect(merged).toEqual([first, second]);
  });
});

describe('hasOverlap', () => {
  it('is true for a page that shares a message', () => {
    expect(hasOverlap(createMessages(1, 2), createFullPage(2, 3))).toBe(true);
  });

  it('is false after the newest page moved past every known message', () => {
    expect(hasOverlap(createMessages(1, 2), createFullPage(4, 5))).toBe(false);
  });
});

describe('buildTimeline', () => {
  const messages = [
    createMessage(new Date('2027-01-09T23:59').getTime()),
    createMessage(new Date('2027-01-10T00:00').getTime(), { userId: 'ken' }),
    createMessage(new Date('2027-01-10T09:00').getTime(), { userId: null }),
  ];

  it('marks the first message of each local day', () => {
    expect(buildTimeline(messages, []).map((row) => row.isFirstOfDay)).toEqual([true, true, false]);
  });

  it('moves the divider past a blocked member’s message', () => {
    expect(buildTimeline(messages, ['ken'])).toEqual([
      { message: messages[0], isFirstOfDay: true },
      { message: messages[2], isFirstOfDay: true },
    ]);
  });
});

describe('needsNotice', () => {
  const context = { uid: 'hana', blockedUserIds: ['ken'], pathname: '/chat/24%2B' };

  it('is true for another member’s message in a room that is not on screen', () => {
    expect(needsNotice(createMessage(1), context)).toBe(true);
  });

  it.each<[string, Partial<ChatMessage>]>([
    ['the member’s own message', { userId: 'hana' }],
    ['a blocked member’s message', { userId: 'ken' }],
    ['a deleted message', { deleted: true }],
    ['a message in the room on screen', { roomId: '24+' }],
  ])('is false for %s', (_, fields) => {
    expect(needsNotice(createMessage(1, fields), context)).toBe(false);
  });
});

describe('containsBlockedWord', () => {
  it.each([
    'Fuck off',
    'ＦＵＣＫ',
    'you B\u200bitch',
    'kill  yourself',
    '死ね',
    'シネ！',
    'ｼﾈ',
    'お前しねよ',
    'クソババア',
    'ｷﾁｶﾞｲ',
    'ぶっ殺す',
  ])('matches %s', (text) => {
    expect(containsBlockedWord(text)).toBe(true);
  });

  it.each([
    'My nipples hurt and her poop is green',
    'These nights are killing me',
    'Is the mattress flame retardant?',
    'We moved from Scunthorpe',
    'なかなか寝ないしね',
    'わたしね、寝不足で死にそう',
    'この子を残して死ねない',
    'おっぱいとうんちの話ばかり',
    'バナナをつぶす',
    'ママズシネマに行きました',
    'ころころ寝返りします',
    'ききちがいでした',
    '夫と行きちがいになった',
    '毎日必死ね',
    '優しい彼氏ね',
    '鼻くそが取れない',
  ])('passes %s', (text) => {
    expect(containsBlockedWord(text)).toBe(false);
  });
});

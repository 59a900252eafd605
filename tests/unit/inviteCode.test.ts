import { formatInviteCode, getInviteLink, parseInviteCode } from '@/domain/caregivers/inviteCode';

const CODE = '7K3M01QVBD4F';

it('formats a code in groups of four', () => {
  expect(formatInviteCode(CODE)).toBe('7K3M-01QV-BD4F');
});

it.each([
  ['the canonical form', CODE],
  ['lower case', '7k3m-01qv-bd4f'],
  ['spaces', ' 7K3M 01QV\u3000BD4F\r\n'],
  ['full-width characters', '７Ｋ３Ｍー０１ｑｖ－ＢＤ４Ｆ'],
  ['the look-alikes O, I and U', '7K3M-OIQU-BD4F'],
  ['the look-alikes o and l', '7k3molqvbd4f'],
  ['the link', getInviteLink(CODE)],
  ['a message with the link', `Join us by 2027-01-11: ${getInviteLink(CODE)}.`],
  ['an English message', 'Join Hana’s log.\nYour code is 7K3M-01QV-BD4F, valid for 24 hours.'],
  ['a Japanese message', '招待コードは「7K3M-01QV-BD4F」です。24時間有効です。'],
])('parses %s', (_name, text) => {
  expect(parseInviteCode(text)).toBe(CODE);
});

it.each([
  ['empty text', ''],
  ['11 characters', CODE.slice(1)],
  ['13 characters', `${CODE}A`],
  ['a symbol', '7K3M/01QVBD4'],
  ['a pack serial', '4907-3126-5884-0213-1'],
  ['a link with a longer code', getInviteLink(`${CODE}A`)],
  ['another link', 'https://example.com/?code=7K3M01QVBD4F'],
  ['text over the length limit', `${' '.repeat(2000)}${CODE}`],
])('rejects %s', (_name, text) => {
  expect(parseInviteCode(text)).toBeNull();
});

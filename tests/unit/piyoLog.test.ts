import fc from 'fast-check';

import { parsePiyoLogExport } from '@/domain';
import { NOTE_MAX_LENGTH } from '@/domain/log/schemas';
import { areNamesDifferent, MAX_PASTE_LENGTH, parsePastedText } from '@/domain/transfer/pastedText';

import { createPiyoLogDays, formatPiyoLogExport } from '../../dev/seed/piyoLog';

const getInstant = (time: string, day = '02') => new Date(`2026-11-${day}T${time}`).getTime();
const formatDay = (lines: string[], day = '02') =>
  formatPiyoLogExport([{ date: `2026-11-${day}`, lines }]);
const parseLines = (...lines: string[]) => parsePiyoLogExport(formatDay(lines));
const collapseSpaces = (text: string) => text.replace(/ +/g, ' ');

const MONTH_TEXT = formatPiyoLogExport(createPiyoLogDays('2026-11-01', 3));

describe('an event line', () => {
  it.each([
    ['ミルク 120ml', { type: 'milk', amountMl: 120, note: null }],
    ['ミルク １２０ｍｌ', { type: 'milk', amountMl: 120 }],
    ['ミルク   飲まず', { type: 'milk', amountMl: null, note: '飲まず' }],
    ['搾母乳 60ml', { type: 'milk', amountMl: 60, note: '搾母乳' }],
    ['搾乳 90ml', { type: 'pumping', amountMl: 90 }],
    ['おしっこ', { type: 'diaper', diaperKind: 'wet' }],
    ['うんち (少なめ/緑)', { type: 'diaper', diaperKind: 'dirty', note: '少なめ/緑' }],
    ['お風呂', { type: 'bath' }],
    ['体重 5.84kg', { type: 'weight', weightKg: 5.84 }],
    ['体重 5845g', { type: 'weight', weightKg: 5.845 }],
    ['身長 58.5cm', { type: 'height', heightCm: 58.5 }],
    ['体温 36.8°C', { type: 'temperature', temperatureC: 36.8 }],
    ['体温 38.2℃   ぐったり', { type: 'temperature', temperatureC: 38.2, note: 'ぐったり' }],
    ['くすり   シロップ', { type: 'medicine', note: 'シロップ' }],
    ['離乳食   10倍がゆ', { type: 'solids', note: '10倍がゆ' }],
    ['予防接種   ロタ（2回目）', { type: 'vaccination', note: 'ロタ（2回目）' }],
    ['できた   寝返り', { type: 'milestone', note: '寝返り' }],
    ['さんぽ   公園まで', { type: 'note', note: 'さんぽ 公園まで' }],
    ['お風呂上がり', { type: 'note', note: 'お風呂上がり' }],
    ['constructor', { type: 'note', note: 'constructor' }],
    ['お風呂   明日は検診 (予定)', { type: 'bath', note: '明日は検診 (予定)' }],
  ])('reads %s', (event, expected) => {
    expect(parseLines(`07:30   ${event}   `)).toMatchObject({
      entries: [{ startAt: getInstant('07:30'), ...expected }],
      skippedLines: [],
    });
  });

  it.each([
    ['母乳 左 6分 → 右 3分', 360, 180, 'R'],
    ['母乳 左 6分 ← 右 3分', 360, 180, 'L'],
    ['母乳 左 6分 / 右 3分', 360, 180, null],
    ['母乳 右 3分 ▶ 左 6分', 360, 180, 'L'],
    ['母乳 左6分→右3分', 360, 180, 'R'],
    ['母乳左6分/右3分', 360, 180, null],
    ['母乳 右 3分', 0, 180, 'R'],
  ])('reads the sides of %s', (event, leftSec, rightSec, lastSide) => {
    const endAt = getInstant('07:30') + (leftSec + rightSec) * 1000;

    expect(parseLines(`07:30   ${event}`).entries).toMatchObject([
      { type: 'breast', leftSec, rightSec, lastSide, endAt, note: null },
    ]);
  });

  it('keeps the amount of an untimed breastfeed as its note', () => {
    expect(parseLines('07:30   母乳 母乳 (40ml)').entries).toMatchObject([
      { type: 'breast', leftSec: null, endAt: null, note: '40ml' },
    ]);
  });

  it.each([
    ['12:05 AM', '00:05'],
    ['07:15 AM', '07:15'],
    ['12:05 PM', '12:05'],
    ['7:15\u202fpm', '19:15'],
    ['午後7:15', '19:15'],
  ])('reads the time %s', (time, expected) => {
    expect(parseLines(`${time}   お風呂`).entries).toMatchObject([
      { type: 'bath', startAt: getInstant(expected) },
    ]);
  });

  it.each([
    ['07:30   ミルク 0ml', 'invalidValue'],
    ['07:30   ミルク 1200ml', 'invalidValue'],
    ['07:30   ミルク 4oz', 'invalidValue'],
    ['07:30   体重 58.4kg', 'invalidValue'],
    ['07:30   体重', 'invalidValue'],
    ['07:30   体温 98.6°F', 'invalidValue'],
    ['07:30   母乳 左 1500分', 'invalidValue'],
    ['07:30   起きる (25時間0分)', 'invalidValue'],
    ['24:30   お風呂', 'invalidDate'],
    ['07:30   健診 (予定)', 'planned'],
    ['07:30   ミルク 100ml (予定)', 'planned'],
    ['07:30   寝る ( ! )', 'missingWake'],
    ['07:30   起きる ( ! )', 'missingSleepStart'],
    ['07:30   起きる', 'missingSleepStart'],
    ['時刻のない行', 'unrecognized'],
  ])('skips %s as %s', (text, reason) => {
    expect(parseLines(text)).toEqual({
      entries: [],
      skippedLines: [{ lineNumber: 7, text, reason }],
    });
  });

  it('merges a wet and a dirty line of one time', () => {
    expect(
      parseLines('07:30   おしっこ   たっぷり', '07:30   うんち (多め)').entries,
    ).toMatchObject([{ diaperKind: 'both', note: 'たっぷり\n多め' }]);
  });

  it('keeps two identical events as two entries with different keys', () => {
    const { entries } = parseLines('07:30   ミルク 40ml', '07:30   ミルク 40ml');

    expect(new Set(entries.map(({ sourceKey }) => sourceKey)).size).toBe(2);
  });
});

describe('memos and diaries', () => {
  const MEMO_LINES = [
    '13:00   ミルク 80ml   途中で休憩',
    '13:20 から再開',
    '',
    '09:00 の分は残した',
    '13:10   お風呂   ',
  ];

  it.each([
    ['three spaces', formatDay(MEMO_LINES)],
    ['one space', collapseSpaces(formatDay(MEMO_LINES))],
  ])('keeps memo lines that start with a time, with separators of %s', (_, text) => {
    expect(parsePiyoLogExport(text).entries).toMatchObject([
      { type: 'milk', note: '途中で休憩\n13:20 から再開\n09:00 の分は残した' },
      { type: 'bath' },
    ]);
  });

  it('keeps a date in a memo as text', () => {
    expect(
      parseLines('13:00   病院   次回は', '2026/12/7(月)', '14:00   お風呂').entries,
    ).toMatchObject([{ note: '病院 次回は\n2026/12/7(月)' }, { startAt: getInstant('14:00') }]);
  });

  it('lists diary lines as skipped, also one that looks like an event', () => {
    const diary = ['よく笑った', '21:00   ミルク 100ml'];

    expect(
      parsePiyoLogExport(formatPiyoLogExport([{ date: '2026-11-02', lines: [], diary }])),
    ).toMatchObject({
      entries: [],
      skippedLines: diary.map((text) => ({ text, reason: 'diary' })),
    });
  });

  it('lists the memo of a skipped event too', () => {
    expect(parseLines('15:00   健診 (予定)   持ち物', '母子手帳').skippedLines).toHaveLength(2);
  });

  it('reports the end of a memo that exceeds the limit, without splitting an emoji', () => {
    const keptText = 'あ'.repeat(NOTE_MAX_LENGTH - 1);

    expect(parseLines(`07:30   お風呂   ${keptText}😀おわり`)).toMatchObject({
      entries: [{ note: keptText }],
      skippedLines: [{ text: '😀おわり', reason: 'noteTooLong' }],
    });
  });
});

describe('sleeps', () => {
  const EVENING = formatDay(['21:15   寝る   抱っこで']);
  const MORNING = formatDay(['05:45   起きる (8時間30分)'], '03');
  const NIGHT = { type: 'sleep', startAt: getInstant('21:15'), endAt: getInstant('05:45', '03') };

  it.each([
    ['in order', `${EVENING}\n${MORNING}`],
    ['in reverse', `${MORNING}\n${EVENING}`],
  ])('pairs the lines of two exports pasted %s', (_, text) => {
    expect(parsePiyoLogExport(text)).toMatchObject({
      entries: [{ ...NIGHT, note: '抱っこで' }],
      skippedLines: [],
    });
  });

  it('recovers a missing start from the length on the wake line', () => {
    expect(parsePiyoLogExport(MORNING).entries).toMatchObject([NIGHT]);
  });

  it('gives a sleep the same key with and without its start line', () => {
    const [pairedSleep] = parsePiyoLogExport(`${EVENING}\n${MORNING}`).entries;

    expect(parsePiyoLogExport(MORNING).entries).toMatchObject([
      { sourceKey: pairedSleep?.sourceKey },
    ]);
  });

  it('pairs by length when a new sleep is listed before the wake of the same minute', () => {
    const lines = [
      '13:00  寝る',
      '13:25  寝る',
      '13:25  起きる (0時間25分)',
      '15:00  起きる (1時間35分)',
    ];

    expect(parseLines(...lines)).toMatchObject({
      entries: [
        { startAt: getInstant('13:00'), endAt: getInstant('13:25') },
        { startAt: getInstant('13:25'), endAt: getInstant('15:00') },
      ],
      skippedLines: [],
    });
  });

  it('skips a start without a wake, so that no sleep is left running', () => {
    expect(parsePiyoLogExport(EVENING)).toMatchObject({
      entries: [],
      skippedLines: [{ reason: 'missingWake' }],
    });
  });

  it('does not pair a start with a later wake that states another length', () => {
    expect(parsePiyoLogExport(`${formatDay(['14:00   寝る'])}\n${MORNING}`)).toMatchObject({
      entries: [NIGHT],
      skippedLines: [{ reason: 'missingWake' }],
    });
  });
});

describe('layouts', () => {
  it.each([
    ['CRLF and a byte order mark', `\uFEFF${MONTH_TEXT.replace(/\n/g, '\r\n')}`],
    ['collapsed spaces', collapseSpaces(MONTH_TEXT)],
    ['no blank lines', MONTH_TEXT.replace(/\n+/g, '\n')],
    [
      'the Android layout',
      MONTH_TEXT.replace('【ぴよログ】', 'ぴよログ-').replace(/ {3}/g, '  ').replace(/0歳/g, ''),
    ],
  ])('reads the same entries with %s', (_, text) => {
    expect(parsePiyoLogExport(text).entries).toEqual(parsePiyoLogExport(MONTH_TEXT).entries);
  });

  it.each(['【ぴよログ】', 'ぴよログ-'])(
    'reads the date of a day export from its title %s',
    (title) => {
      expect(
        parsePiyoLogExport(`${title}2026/11/2(月)\nめい (3か月2日)\n\n18:00   お風呂`),
      ).toMatchObject({
        entries: [{ startAt: getInstant('18:00') }],
        skippedLines: [],
      });
    },
  );

  it('reads a day once when exports overlap', () => {
    expect(parsePiyoLogExport(`${MONTH_TEXT}\n${MONTH_TEXT}`).entries).toEqual(
      parsePiyoLogExport(MONTH_TEXT).entries,
    );
  });

  it('skips the lines of a date that does not exist', () => {
    expect(parsePiyoLogExport(formatDay(['18:00   お風呂'], '31')).entries).toEqual([]);
  });

  it('puts every memo into a note or a skipped line', () => {
    const time = fc.constantFrom('00:00', '06:30', '06:30', '13:05', '23:59', '25:00');
    const event = fc.constantFrom(
      '寝る',
      '起きる (1時間5分)',
      '起きる ( ! )',
      '起きる',
      'おしっこ',
      'うんち',
      'ミルク 90ml',
      'ミルク 0ml',
      '母乳 左 3分',
      '爪切り',
      '健診 (予定)',
    );
    const day = fc.record({
      day: fc.constantFrom('02', '03', '05', '31'),
      events: fc.array(fc.tuple(time, event)),
    });

    fc.assert(
      fc.property(fc.array(day), fc.constantFrom(' ', '  ', '   '), (days, separator) => {
        const memos: string[] = [];
        const exports = days.map(({ day: dayOfMonth, events }) => {
          const lines = events.map((columns) => {
            memos.push(`<memo ${memos.length}>`);
            return [...columns, memos.at(-1)].join(separator);
          });
          return formatDay(lines, dayOfMonth);
        });

        const output = JSON.stringify(parsePiyoLogExport(exports.join('\n')));

        expect(memos.filter((memo) => !output.includes(memo))).toEqual([]);
      }),
      { seed: 1 },
    );
  });
});

describe('parsePastedText', () => {
  it.each([
    ['empty', ' \n'],
    ['tooLong', 'あ'.repeat(MAX_PASTE_LENGTH + 1)],
    ['notPiyoLog', '2026/11/2(月)\n10:00 会議'],
    ['otherLanguage', '[PiyoLog]Mon, Nov 2, 2026\nMei (0y3m2d)\n\n07:30   Formula 120ml'],
    ['noEvents', formatDay([])],
    ['severalChildren', `${MONTH_TEXT}\n${MONTH_TEXT.replace(/めい/g, 'りく')}`],
    ['tooManyEntries', formatPiyoLogExport(createPiyoLogDays('2026-01-01', 301))],
    ['export', formatPiyoLogExport(createPiyoLogDays('2026-01-01', 300))],
  ])('recognizes %s', (kind, text) => {
    expect(parsePastedText(text).kind).toBe(kind);
  });

  it('gives the name of the child', () => {
    expect(parsePastedText(MONTH_TEXT)).toMatchObject({ childName: 'めい' });
  });
});

it.each([
  ['めいちゃん', 'めい', false],
  ['ＭＥＩ', 'Mei', false],
  ['メイ', 'めい', false],
  ['めい', '', false],
  ['りく', 'めい', true],
])('compares the names %s and %s', (exportName, childName, expected) => {
  expect(areNamesDifferent(exportName, childName)).toBe(expected);
});

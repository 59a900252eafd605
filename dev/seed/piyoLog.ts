import { addCalendarDays } from '@/domain/time/calendar';

const SEPARATOR = '----------';
const TOTALS = [
  '母乳合計　　   左 12分 / 右 9分',
  'ミルク合計　   3回 420ml',
  '睡眠合計　　   13時間5分',
  'おしっこ合計   6回',
  'うんち合計　   2回',
];

export const ENTRIES_PER_DAY = 10;
const DAILY_LINES = [
  '05:40   起きる (9時間10分)   ',
  '05:50   母乳 左 7分 → 右 5分   ',
  '06:20   おしっこ   ',
  '09:10   寝る   ',
  '10:25   起きる (1時間15分)   ',
  '10:40   ミルク 140ml   ごきげん',
  '11:30   うんち (多め)   ',
  '14:00   母乳 左 5分 ← 右 4分   ',
  '16:15   おしっこ   ',
  '18:45   お風呂   ',
  '19:50   ミルク 160ml   ',
  '20:30   寝る   ',
];

export interface PiyoLogDay {
  /** `YYYY-MM-DD` */
  date: string;
  lines: string[];
  diary?: string[];
}

/** An invented month export in the layout of PiyoLog for iOS. */
export function formatPiyoLogExport(days: PiyoLogDay[], childName = 'めい'): string {
  const blocks = days.flatMap(({ date, lines, diary = [] }) => [
    SEPARATOR,
    `${date.split('-').map(Number).join('/')}(月)`,
    `${childName} (0歳3か月2日)`,
    '',
    ...lines,
    '',
    ...TOTALS,
    '',
    ...diary,
  ]);
  return ['【ぴよログ】2026年11月', '', ...blocks, SEPARATOR].join('\n');
}

/** Days of `ENTRIES_PER_DAY` entries each. The last evening's sleep has no wake line. */
export function createPiyoLogDays(firstDate: string, dayCount: number): PiyoLogDay[] {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addCalendarDays(firstDate, index),
    lines: DAILY_LINES,
  }));
}

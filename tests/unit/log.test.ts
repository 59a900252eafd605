import fc from 'fast-check';

import {
  parseHeightCm,
  parseMilkMl,
  parseMinutes,
  parseTemperatureC,
  parseWeightKg,
} from '@/domain/log/amounts';
import { getDayEntries, getDayRange, isFeed } from '@/domain/log/day';
import { createEntryFormSchema, getChangedFields, getFormValues } from '@/domain/log/entryForm';
import { resolveEndTime, resolveStartTime } from '@/domain/log/entryTimes';
import {
  hasName,
  listNameUsages,
  listSuggestedNames,
  splitNames,
  toggleName,
} from '@/domain/log/names';
import { moveQuickButton, quickButtonsSchema } from '@/domain/log/quickButtons';
import { entryFieldsSchema } from '@/domain/log/schemas';
import { getSleepTotalMs } from '@/domain/log/sleep';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

const parseTime = (time, day = '10') => new Date(`2027-01-${day}T${time}`).getTime();
const TODAY = getDayRange('2027-01-10');
const YESTERDAY = getDayRange('2027-01-09');
const NOW = parseTime('18:00');

function createEntry(fields) {
  const entryFields = entryFieldsSchema.parse({ childId: 'child', startAt: NOW, ...fields });
  return { ...entryFields, id: 'entry', userId: 'member', updatedAt: 0, deleted: false };
}

const createSleep = (startAt, endAt = null) => createEntry({ type: 'sleep', startAt, endAt });

describe('sleep totals', () => {
  const overnightSleep = createSleep(parseTime('21:30', '09'), parseTime('06:15'));

  it('splits a sleep across midnight between both days', () => {
    expect(getSleepTotalMs([overnightSleep], YESTERDAY, NOW)).toBe(150 * MINUTE_MS);
    expect(getSleepTotalMs([overnightSleep], TODAY, NOW)).toBe(375 * MINUTE_MS);
  });

  it('lists a sleep across midnight on both days', () => {
    expect(getDayEntries([overnightSleep], YESTERDAY, NOW)).toEqual([overnightSleep]);
    expect(getDayEntries([overnightSleep], TODAY, NOW)).toEqual([overnightSleep]);
  });

  it('counts an overlap once', () => {
    const sleeps = [
      createSleep(parseTime('13:00'), parseTime('14:10')),
      createSleep(parseTime('13:50'), parseTime('15:00')),
    ];
    expect(getSleepTotalMs(sleeps, TODAY, NOW)).toBe(2 * HOUR_MS);
  });

  it('counts an open sleep up to now', () => {
    const sleeps = [
      createSleep(parseTime('09:00'), parseTime('10:00')),
      createSleep(parseTime('13:00')),
    ];
    expect(getSleepTotalMs(sleeps, TODAY, parseTime('13:45'))).toBe(105 * MINUTE_MS);
  });

  it('leaves out a sleep that has been open for 16 hours', () => {
    expect(getSleepTotalMs([createSleep(NOW - 16 * HOUR_MS)], TODAY, NOW)).toBe(0);
  });

  it('leaves out a deleted sleep', () => {
    expect(getSleepTotalMs([{ ...overnightSleep, deleted: true }], TODAY, NOW)).toBe(0);
  });

  it('equals the number of minutes covered by any sleep', () => {
    const minuteRange = fc.tuple(fc.integer({ min: -300, max: 1500 }), fc.nat(600));
    fc.assert(
      fc.property(fc.array(minuteRange), (ranges) => {
        const toInstant = (minute) => TODAY.startAt + minute * MINUTE_MS;
        const sleeps = ranges.map(([start, length]) =>
          createSleep(toInstant(start), toInstant(start + length)),
        );
        const coveredMinutes = Array.from({ length: 1440 }, (_, minute) => minute).filter(
          (minute) => ranges.some(([start, length]) => minute >= start && minute < start + length),
        );
        expect(getSleepTotalMs(sleeps, TODAY, NOW)).toBe(coveredMinutes.length * MINUTE_MS);
      }),
      { seed: 1 },
    );
  });
});

describe('typed amounts', () => {
  it.each([
    ['6,4', 6.4],
    ['６．４', 6.4],
    ['3240', 3.24],
    ['3,240 g', 3.24],
    ['6.4 KG', 6.4],
    ['０．３ｋｇ', 0.3],
    ['40', 40],
    ['0.2', null],
    ['41', null],
    ['6.4g', null],
    ['-5', null],
    ['6.4.1', null],
    ['', null],
  ])('reads the weight %j as %j', (text, expected) => {
    expect(parseWeightKg(text)).toBe(expected);
  });

  it.each([
    ['１２０ｍｌ', 120],
    ['1,000', 1000],
    ['120 cc', 120],
    ['120ミリ', 120],
    ['0', null],
    ['1001', null],
    ['12.5', null],
  ])('reads the milk amount %j as %j', (text, expected) => {
    expect(parseMilkMl(text)).toBe(expected);
  });

  it.each([
    ['３７．５℃', 37.5],
    ['37,5', 37.5],
    ['375', 37.5],
    ['37.5 °C', 37.5],
    ['37度5分', 37.5],
    ['３８度', 38],
    ['37。5', 37.5],
    ['36.55', 36.55],
    ['33.9', null],
    ['431', null],
    ['99.5', null],
    ['37.5.1', null],
    ['', null],
  ])('reads the temperature %j as %j', (text, expected) => {
    expect(parseTemperatureC(text)).toBe(expected);
  });

  it.each([
    ['62.5cm', 62.5],
    ['６２，５ ｃｍ', 62.5],
    ['62.5㎝', 62.5],
    ['100', 100],
    ['19.9', null],
    ['625', null],
    ['1e2', null],
  ])('reads the height %j as %j', (text, expected) => {
    expect(parseHeightCm(text)).toBe(expected);
  });

  it.each([
    ['７分', 7],
    ['', 0],
    ['seven', null],
  ])('reads the minutes %j as %j', (text, expected) => {
    expect(parseMinutes(text)).toBe(expected);
  });
});

describe('picked times', () => {
  it('takes 23:50 picked at 00:20 as yesterday', () => {
    const now = parseTime('00:20');
    expect(resolveStartTime(now, new Date(parseTime('23:50')), now)).toBe(parseTime('23:50', '09'));
  });

  it('keeps an earlier time on the same day', () => {
    expect(resolveStartTime(NOW, new Date(parseTime('09:15')), NOW)).toBe(parseTime('09:15'));
  });

  it('puts an end time before the start on the next day', () => {
    const endAt = resolveEndTime(parseTime('21:30', '09'), new Date(parseTime('06:15', '09')));
    expect(endAt).toBe(parseTime('06:15'));
  });
});

describe('the entry form', () => {
  function submitForm(fields, typedValues, options) {
    const original = entryFieldsSchema.parse(createEntry(fields));
    const result = createEntryFormSchema(original, () => NOW, options).safeParse({
      ...getFormValues(original),
      ...typedValues,
    });
    return result.success
      ? getChangedFields(original, result.data)
      : result.error.issues.map((issue) => issue.message);
  }

  it('keeps the exact seconds of a side that was not edited', () => {
    const feed = { type: 'breast', leftSec: 490, rightSec: 405, endAt: NOW + 895_000 };
    expect(submitForm(feed, { rightText: '5' })).toEqual({ rightSec: 300, endAt: NOW + 790_000 });
  });

  it('accepts a note of 1,000 characters', () => {
    const note = 'あ'.repeat(1000);
    expect(submitForm({ type: 'note' }, { note })).toEqual({ note });
  });

  it.each(['medicine', 'vaccination', 'milk', 'pumping'])(
    'edits a stored %s entry that lacks its required field',
    (type) => {
      expect(submitForm({ type }, { note: 'Imported' }, { isStored: true })).toEqual({
        note: 'Imported',
      });
    },
  );

  it('refuses an invalid amount for a stored entry without one', () => {
    expect(submitForm({ type: 'milk' }, { amountText: 'lots' }, { isStored: true })).toEqual([
      'milkInvalid',
    ]);
  });

  it('refuses to clear the name of a stored medicine', () => {
    const medicine = { type: 'medicine', title: 'Syrup' };
    expect(submitForm(medicine, { title: ' ' }, { isStored: true })).toEqual(['titleRequired']);
  });

  it.each([37, 36.55])('changes nothing in an untouched temperature of %d', (temperatureC) => {
    expect(submitForm({ type: 'temperature', temperatureC }, {})).toEqual({});
  });

  it.each([
    ['temperatureInvalid', { type: 'temperature' }, {}],
    ['heightInvalid', { type: 'height' }, { heightText: '625' }],
    ['milkInvalid', { type: 'pumping' }, {}],
    ['titleRequired', { type: 'vaccination' }, {}],
    ['titleTooLong', { type: 'solids' }, { title: 'あ'.repeat(61) }],
    ['doseTooLong', { type: 'medicine' }, { title: 'Syrup', dose: '1'.repeat(31) }],
    ['noteTooLong', { type: 'note' }, { note: 'あ'.repeat(1001) }],
    ['noteRequired', { type: 'note' }, { note: '\u3000' }],
    ['milkInvalid', { type: 'milk' }, { amountText: '1001' }],
    ['weightInvalid', { type: 'weight' }, { weightText: '45' }],
    ['diaperKindRequired', { type: 'diaper' }, {}],
    ['timeInFuture', { type: 'bath' }, { startAt: NOW + HOUR_MS }],
    ['entryTooLong', { type: 'sleep' }, { startAt: NOW - 25 * HOUR_MS, endAt: NOW }],
  ])('refuses with %s', (expectedMessage, fields, typedValues) => {
    expect(submitForm(fields, typedValues)).toEqual([expectedMessage]);
  });
});

it('does not count pumping as a feed', () => {
  expect(isFeed(createEntry({ type: 'pumping', amountMl: 80 }))).toBe(false);
});

describe('names', () => {
  const meals = [
    createEntry({ type: 'solids', title: 'Rice, Tofu', startAt: NOW - HOUR_MS }),
    createEntry({ type: 'solids', title: null }),
    createEntry({ type: 'solids', title: 'Pear、rice' }),
  ];

  it('splits at commas, except a decimal comma', () => {
    expect(splitNames('Syrup 0,5%, Cream、 軟膏，')).toEqual(['Syrup 0,5%', 'Cream', '軟膏']);
  });

  it.each(['かろなーる', 'ｶﾛﾅｰﾙ', 'カロ ナール'])('matches the spelling %s', (name) => {
    expect(hasName('ムコダイン、カロナール', name)).toBe(true);
  });

  it('does not match part of a name', () => {
    expect(hasName('Sweet potato', 'Potato')).toBe(false);
  });

  it.each([
    ['', 'Tofu'],
    ['Rice', 'Rice, Tofu'],
    ['tofu, Rice', 'Rice'],
  ])('toggles Tofu in %j', (title, expected) => {
    expect(toggleName(title, 'Tofu', ', ')).toBe(expected);
  });

  it('suggests recent names before common ones, each once', () => {
    expect(listSuggestedNames(meals, ['Carrot', 'Tofu'])).toEqual([
      'Pear',
      'rice',
      'Tofu',
      'Carrot',
    ]);
  });

  it('counts the entries of a name', () => {
    expect(listNameUsages(meals).map(({ entryCount }) => entryCount)).toEqual([1, 2, 1]);
  });
});

describe('quick buttons', () => {
  it('moves a button to an index', () => {
    expect(moveQuickButton(['sleep', 'milk', 'bath'], 'sleep', 1)).toEqual([
      'milk',
      'sleep',
      'bath',
    ]);
  });

  it.each([
    ['no button', []],
    ['a duplicate', ['milk', 'milk']],
    ['seven buttons', ['sleep', 'milk', 'breast', 'diaper', 'bath', 'note', 'weight']],
  ])('refuses %s', (_description, types) => {
    expect(quickButtonsSchema.safeParse(types).success).toBe(false);
  });
});

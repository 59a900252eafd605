import { summarizeDay } from '@/domain/reports/days';
import { markup } from '@/domain/reports/markup';
import { createReport, isReportEmpty } from '@/domain/reports/report';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/durations';

import { createEntry, createSleep, parseTime, TODAY } from '../support/sleepLog';

const NOW = parseTime('15:00');

function createAt(type, daysAgo, fields = {}) {
  return createEntry({ type, startAt: parseTime('10:00', daysAgo), ...fields });
}

const createMilk = (daysAgo, amountMl) => createAt('milk', daysAgo, { amountMl });
const createDiaper = (daysAgo, diaperKind) => createAt('diaper', daysAgo, { diaperKind });
const getTotals = (entries) => summarizeDay(entries, TODAY, NOW).totals;
const createWeek = (entries) => createReport(entries, TODAY, 7, NOW);

describe('a day', () => {
  it('counts only its own part of a night', () => {
    expect(getTotals([createSleep('20:00-06:00', 1)]).sleepMs).toBe(6 * HOUR_MS);
  });

  it('counts overlapping sleeps once', () => {
    expect(getTotals([createSleep('09:00-11:00'), createSleep('10:00-12:00')]).sleepMs).toBe(
      3 * HOUR_MS,
    );
  });

  it('does not count pumped milk as a feed', () => {
    const totals = getTotals([createMilk(0, 120), createAt('pumping', 0, { amountMl: 80 })]);

    expect(totals).toMatchObject({ feedCount: 1, milkMl: 120 });
  });

  it('adds up both breasts', () => {
    expect(getTotals([createAt('breast', 0, { leftSec: 300, rightSec: 420 })]).breastMs).toBe(
      12 * MINUTE_MS,
    );
  });

  it('counts a diaper with both as wet and as dirty', () => {
    const totals = getTotals([createDiaper(0, 'both'), createDiaper(0, 'wet')]);

    expect(totals).toMatchObject({ diaperCount: 2, wetCount: 2, dirtyCount: 1 });
  });

  it('has no figure for what was not logged', () => {
    expect(getTotals([createMilk(0, 120)])).toMatchObject({ sleepMs: null, dirtyCount: null });
  });
});

describe('averages', () => {
  it('leave out unlogged days', () => {
    expect(createWeek([createMilk(1, 100), createMilk(4, 200)]).totals.milkMl).toBe(150);
  });

  it('leave out a day that has only other kinds of entries', () => {
    expect(createWeek([createMilk(1, 100), createDiaper(2, 'wet')]).totals.feedCount).toBe(1);
  });

  it('leave out the unfinished day', () => {
    expect(createWeek([createMilk(1, 700), createMilk(0, 100)]).totals.milkMl).toBe(700);
  });

  it('leave out a day that has only the end of a night', () => {
    const entries = [createSleep('00:00-06:00', 3), createSleep('20:00-06:00', 3)];

    expect(createWeek(entries).totals.sleepMs).toBe(10 * HOUR_MS);
  });

  it('count a day with only wet diapers as no stool', () => {
    expect(createWeek([createDiaper(1, 'dirty'), createDiaper(2, 'wet')]).totals.dirtyCount).toBe(
      0.5,
    );
  });
});

describe('a report', () => {
  it('gives the totals of a single day, even an unfinished one', () => {
    expect(createReport([createMilk(0, 100)], TODAY, 1, NOW).totals.milkMl).toBe(100);
  });

  it('finds the highest temperature within the period', () => {
    const entries = [7, 6, 0].map((daysAgo) =>
      createAt('temperature', daysAgo, { temperatureC: 36 + daysAgo / 2 }),
    );

    expect(createWeek(entries).maxTemperatureC).toBe(39);
  });

  it('lists a remark on a feed with the notes', () => {
    const feed = createAt('milk', 1, { amountMl: 100, note: 'Vomited' });

    expect(createWeek([feed, createMilk(2, 100)]).sections).toMatchObject([
      { name: 'notes', entries: [feed] },
    ]);
  });

  it('lists the note of a night once', () => {
    const night = { ...createSleep('20:00-06:00', 2), note: 'Coughing' };

    expect(createWeek([night]).sections[0]?.entries).toEqual([night]);
  });

  it('flags a sleep that was never ended, and leaves it out', () => {
    const report = createWeek([createSleep('13:00', 2)]);

    expect(report).toMatchObject({ hasOverdueSleep: true, totals: { sleepMs: null } });
  });

  it('is empty when only the day before it has entries', () => {
    expect(isReportEmpty(createWeek([createMilk(7, 100)]))).toBe(true);
  });
});

describe('markup', () => {
  it('escapes inserted text', () => {
    expect(markup`<p>${'<b a="1">&'}</p>`.html).toBe('<p>&lt;b a=&quot;1&quot;&gt;&amp;</p>');
  });

  it('escapes nested markup only once', () => {
    expect(markup`<p>${[markup`<b>${'&'}</b>`]}</p>`.html).toBe('<p><b>&amp;</b></p>');
  });

  it('keeps a zero and drops an absent value', () => {
    expect(markup`${0}${null}${false}${undefined}`.html).toBe('0');
  });
});

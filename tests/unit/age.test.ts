import { getAge, getAgeBand, getChildDateLimits, getPregnancyAge } from '@/domain/children/age';
import { areChildDatesValid } from '@/domain/children/dateValidation';

it.each([
  ['2026-08-31', '2027-02-27', 5, 27],
  ['2026-08-31', '2027-02-28', 6, 0],
  ['2026-08-31', '2027-03-01', 6, 1],
  ['2024-02-29', '2025-02-28', 12, 0],
  ['2027-01-10', '2027-01-10', 0, 0],
  ['2027-01-11', '2027-01-10', 0, 0],
])('a child born on %s is, on %s, %i months %i days old', (birthDate, today, months, days) => {
  expect(getAge(birthDate, today)).toEqual({ months, days });
});

it.each([
  ['0-2', 0, 2],
  ['3-5', 3, 5],
  ['6-8', 6, 8],
  ['9-11', 9, 11],
  ['12-17', 12, 17],
  ['18-23', 18, 23],
  ['24+', 24, 100],
])('band %s covers months %i to %i', (band, firstMonth, lastMonth) => {
  expect([getAgeBand(firstMonth), getAgeBand(lastMonth)]).toEqual([band, band]);
});

it.each([
  ['2027-01-12', 26, 0],
  ['2027-04-20', 40, 0],
  ['2027-04-30', 41, 3],
  ['2026-01-01', 0, 0],
])('a pregnancy due on 2027-04-20 is, on %s, at %i weeks %i days', (today, weeks, days) => {
  expect(getPregnancyAge('2027-04-20', today)).toEqual({ weeks, days });
});

it('limits a birth date to today and a due date to one term ahead', () => {
  expect(getChildDateLimits('2027-01-10')).toEqual({
    minBirthDate: '2015-01-10',
    maxBirthDate: '2027-01-10',
    minDueDate: '2026-12-13',
    maxDueDate: '2027-10-17',
  });
});

describe('areChildDatesValid at 22:00 Japan time on 2027-01-10', () => {
  const now = Date.parse('2027-01-10T22:00+09:00');

  it('accepts a birth on the date that has begun further east', () => {
    expect(areChildDatesValid({ birthDate: '2027-01-11' }, now)).toBe(true);
  });

  it.each([
    { birthDate: '2027-01-12' },
    { birthDate: '1927-01-10' },
    { dueDate: '2028-01-10' },
    { dueDate: '2026-01-10' },
  ])('rejects %j', (child) => {
    expect(areChildDatesValid(child, now)).toBe(false);
  });
});

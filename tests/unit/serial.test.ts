import fc from 'fast-check';

import {
  editSerialDigits,
  findSerialInLines,
  formatSerial,
  getCheckDigit,
  parseSerial,
} from '@/domain/points/serial';

const SERIAL = '49073126588402131';
const FORMATTED_SERIAL = '4907 3126 5884 0213 1';
const OTHER_SERIAL = '04827193055612742';

it('computes the check digit', () => {
  expect(getCheckDigit('4907312658840213')).toBe(1);
});

describe('parseSerial', () => {
  it('keeps a leading zero', () => {
    expect(parseSerial(OTHER_SERIAL)).toBe(OTHER_SERIAL);
  });

  it.each([
    '４９０７ ３１２６ ５８８４ ０２１３ １',
    '4907-3126－5884ー0213−1\n',
    `https://example.com/v2/s/${SERIAL}?campaign=2027`,
    `https://example.com/?code=%20${SERIAL}`,
  ])('accepts %j', (text) => {
    expect(parseSerial(text)).toBe(SERIAL);
  });

  it.each([
    '',
    '4907312658840213',
    `${SERIAL}0`,
    `https://example.com/9${SERIAL}`,
    `https://example.com/${SERIAL}/${OTHER_SERIAL}`,
  ])('rejects %j', (text) => {
    expect(parseSerial(text)).toBeNull();
  });

  it('rejects every change of one digit', () => {
    const property = fc.property(
      fc.stringMatching(/^\d{16}$/),
      fc.nat(16),
      fc.integer({ min: 1, max: 9 }),
      (firstDigits, index, increment) => {
        const digits = [...firstDigits, getCheckDigit(firstDigits)].map(Number);
        digits[index] = (Number(digits[index]) + increment) % 10;
        expect(parseSerial(digits.join(''))).toBeNull();
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

it.each([
  ['', ''],
  ['4907', '4907'],
  ['49073', '4907 3'],
  [SERIAL, FORMATTED_SERIAL],
])('formats %j as %j', (digits, expected) => {
  expect(formatSerial(digits)).toBe(expected);
});

describe('findSerialInLines', () => {
  it.each([
    ['beside a label', ['DAKKO', `No. ${FORMATTED_SERIAL} scan me`]],
    ['split over lines between groups', ['4907 3126', '5884 0213 1']],
    ['split over lines inside a group', ['490731265', '88402131']],
    ['between other numbers', ['Size M 62', FORMATTED_SERIAL, '10 points']],
    ['after a year', ['2027', FORMATTED_SERIAL]],
    ['printed twice', [FORMATTED_SERIAL, `https://example.com/${SERIAL}`]],
  ])('finds a serial %s', (_description, lines) => {
    expect(findSerialInLines(lines)).toBe(SERIAL);
  });

  it.each([
    ['no lines', []],
    ['a misread digit', ['4907 3126 5884 0218 1']],
    ['two serials', [SERIAL, OTHER_SERIAL]],
    ['a longer number', [`${SERIAL}5`]],
    ['a 13-digit barcode that other numbers extend', ['4907312658840', '2131', '62']],
  ])('returns null for %s', (_description, lines) => {
    expect(findSerialInLines(lines)).toBeNull();
  });
});

describe('editSerialDigits', () => {
  it.each([
    ['typing that starts a group', '4907', '49073', '49073', 6],
    ['typing in the middle', '4907 3126', '49507 3126', '495073126', 3],
    ['deleting in the middle', '4907 3126', '497 3126', '4973126', 2],
    ['deleting the only digit of a group', '4907 3', '4907 ', '4907', 4],
    ['backspace over a group space', '4907 3126', '49073126', '4903126', 3],
    ['typing a letter', '4907', '49a07', '4907', 2],
    ['clearing', '4907 3126', '', '', 0],
    ['pasting full-width digits', '', '４９０７－３１２６－５８８４－０２１３－１', SERIAL, 21],
    ['pasting a URL', '', `https://example.com/v2/${SERIAL}?a=1`, SERIAL, 21],
    ['pasting a serial after other digits', '12', `12${SERIAL}`, SERIAL, 21],
    ['pasting a serial inside other digits', '1234', `12${FORMATTED_SERIAL}34`, SERIAL, 21],
    ['pasting over a selected serial', formatSerial(OTHER_SERIAL), SERIAL, SERIAL, 21],
  ])('handles %s', (_description, previousText, nextText, digits, caretIndex) => {
    expect(editSerialDigits(previousText, nextText)).toEqual({ digits, caretIndex });
  });

  it.each([
    ['an 18th digit at the end', FORMATTED_SERIAL, `${FORMATTED_SERIAL}5`, SERIAL],
    ['an 18th digit in the middle', FORMATTED_SERIAL, '49507 3126 5884 0213 1', SERIAL],
    ['a too-long paste that starts with a valid serial', '', `${SERIAL}5`, ''],
    ['a paste that could be two different serials', '4907', `${SERIAL}4907`, '4907'],
  ])('ignores %s', (_description, previousText, nextText, digits) => {
    expect(editSerialDigits(previousText, nextText).digits).toBe(digits);
  });
});

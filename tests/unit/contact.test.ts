import { formatPostalCode, parsePhoneNumber, parsePostalCode } from '@/domain/input/contact';

describe('parsePostalCode', () => {
  it.each(['0600808', '060-0808', '０６０－０８０８', '〒060ー0808', ' 〒 060 − 0808　'])(
    'accepts %j',
    (text) => {
      expect(parsePostalCode(text)).toBe('0600808');
    },
  );

  it.each(['', '060080', '06008081', '060-O808', '060.0808'])('rejects %j', (text) => {
    expect(parsePostalCode(text)).toBeNull();
  });
});

it('formats a postal code with a hyphen', () => {
  expect(formatPostalCode('0600808')).toBe('060-0808');
});

describe('parsePhoneNumber', () => {
  it.each([
    ['+81 90-1234-5678', '09012345678'],
    ['+81 (0)90 1234 5678', '09012345678'],
    ['０９０ー１２３４ー５６７８', '09012345678'],
    ['（03）1234-5678', '0312345678'],
    ['+81 3 1234 5678', '0312345678'],
  ])('parses %j as %s', (text, expected) => {
    expect(parsePhoneNumber(text)).toBe(expected);
  });

  it.each(['', '090-1234-567', '03-1234-56789', '9012345678', '+1 415 555 0100', '0901234567x'])(
    'rejects %j',
    (text) => {
      expect(parsePhoneNumber(text)).toBeNull();
    },
  );
});

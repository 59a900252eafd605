import { z } from 'zod';

import { calendarDateSchema } from '../../src/domain/time/schemas';

// Schemas for values as a spreadsheet saves them, or as an operator types them in an argument.

const halfWidthText = z.string().normalize('NFKC').trim();

function createNumberCell(pattern: RegExp, description: string) {
  return halfWidthText
    .overwrite((text) => text.replace('−', '-'))
    .regex(pattern, { abort: true, error: ({ input }) => `value="${input}" is not ${description}` })
    .transform((text) => Number(text.replace(/,/g, '')));
}

/** `1200`, `1,200`, `１２００` or `1200.0`. */
export const integerCell = createNumberCell(
  /^[+-]?(\d+|\d{1,3}(,\d{3})+)(\.00?)?$/,
  'a whole number',
);

/** `4.5` or `4,5`. Three digits after a comma could be thousands, so they are refused. */
export const decimalCell = halfWidthText
  .overwrite((text) => text.replace(/^(\d+),(\d{1,2})$/, '$1.$2'))
  .pipe(createNumberCell(/^\d+(\.\d+)?$/, 'a number such as 4.5'));

const YEAR_FIRST_DATE = /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})日?([ T]0?0:00(:00)?)?$/;

/** `2027-01-05`, `2027/1/5` or `2027年1月5日`. Other orders are ambiguous, and are refused. */
export const dateCell = halfWidthText.transform((text, context) => {
  const [, year, month = '', day = ''] = YEAR_FIRST_DATE.exec(text) ?? [];
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (calendarDateSchema.safeParse(date).success) return date;
  context.addIssue({
    code: 'custom',
    message: `value="${text}" is not a year-first date such as 2027/1/5`,
  });
  return z.NEVER;
});

/** One of `choices`, which are lowercase, in any case and width. */
export function createChoiceCell<const Choice extends string>(
  choices: readonly [Choice, ...Choice[]],
) {
  return halfWidthText.toLowerCase().pipe(z.enum(choices));
}

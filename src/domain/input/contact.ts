import { compactNumberText } from './digits';

/** Returns the 7 digits, or null. Accepts a leading `〒`. */
export function parsePostalCode(text: string): string | null {
  const digits = compactNumberText(text).replace(/^〒/, '');
  return /^\d{7}$/.test(digits) ? digits : null;
}

/** `0600808` becomes `060-0808`. */
export function formatPostalCode(digits: string): string {
  return digits.replace(/^(\d{3})(?=\d)/, '$1-');
}

/** Returns a Japanese number in national form (10 or 11 digits, the first being 0), or null. */
export function parsePhoneNumber(text: string): string | null {
  const digits = compactNumberText(text)
    .replace(/[().]/g, '')
    .replace(/^\+810?/, '0');
  // Mobile and IP numbers (020, 050, 060, 070, 080, 090) have 11 digits, and the rest have 10.
  const digitCount = /^0[25-9]0/.test(digits) ? 11 : 10;
  return /^0[1-9]\d+$/.test(digits) && digits.length === digitCount ? digits : null;
}

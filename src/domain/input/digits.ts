/** Whitespace, zero-width characters, and the dashes that keyboards produce, `ー` included. */
const SEPARATOR_PATTERN = /[\s\u200b-\u200f\u202a-\u202e\u2060\-\u2010-\u2015\u2212\u30fc]+/g;

/** Converts full-width characters to ASCII and each run of separators to one space. */
export function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').replace(SEPARATOR_PATTERN, ' ').trim();
}

/** `text` in ASCII without separators. Other characters stay, so that a caller can reject them. */
export function compactNumberText(text: string): string {
  return normalizeNumberText(text).replace(/ /g, '');
}

/** Every digit of `text`, in ASCII. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}

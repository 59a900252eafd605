import { compactNumberText } from '../input/digits';

/** Crockford's Base32, which has no I, L, O or U. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 60 bits. */
export const INVITE_CODE_LENGTH = 12;

const INVITE_LINK_PREFIX = 'dakko://children/join?code=';
const MAX_INPUT_LENGTH = 2000;
const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
const LINK_PATTERN = /dakko:\/\/children\/join\?code=([\w-]+)/i;
const FORMATTED_CODE_PATTERN = /(?<![\w-])[a-z\d]{4}-[a-z\d]{4}-[a-z\d]{4}(?![\w-])/i;

/** Whether `text` is a code in its canonical form: upper case, without separators. */
export function isInviteCode(text: string): boolean {
  return CODE_PATTERN.test(text);
}

/** `7K3M9XQ2BD4F` becomes `7K3M-9XQ2-BD4F`. */
export function formatInviteCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

/** The QR code's payload, which also opens the app as a link. */
export function getInviteLink(code: string): string {
  return `${INVITE_LINK_PREFIX}${code}`;
}

function replaceLookAlikes(text: string): string {
  return text.replace(/O/g, '0').replace(/[IL]/g, '1').replace(/U/g, 'V');
}

/**
 * The canonical code of a typed code, an invite link, or a message that contains a link or a
 * formatted code. Null if `text` has none.
 */
export function parseInviteCode(text: string): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const normalizedText = text.normalize('NFKC');
  const candidate =
    LINK_PATTERN.exec(normalizedText)?.[1] ??
    FORMATTED_CODE_PATTERN.exec(normalizedText)?.[0] ??
    normalizedText;
  const code = replaceLookAlikes(compactNumberText(candidate).toUpperCase());
  return isInviteCode(code) ? code : null;
}

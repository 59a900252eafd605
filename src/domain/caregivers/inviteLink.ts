import { getInviteLink, parseInviteCode } from './inviteCode';

/** Stricter than `parseInviteCode`, which would take any QR code of 12 characters for an invite. */
export function parseInviteLink(payload: string): string | null {
  return payload.startsWith(getInviteLink('')) ? parseInviteCode(payload) : null;
}

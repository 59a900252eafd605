import type { Content } from './schemas';

export function isExpired({ expiresAt }: Pick<Content, 'expiresAt'>, now: number): boolean {
  return expiresAt !== null && expiresAt <= now;
}

/** The period includes `publishedAt` and excludes `expiresAt`. */
export function isInPublicationPeriod(
  content: Pick<Content, 'publishedAt' | 'expiresAt'>,
  now: number,
): boolean {
  return content.publishedAt <= now && !isExpired(content, now);
}

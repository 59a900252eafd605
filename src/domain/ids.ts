import { z } from 'zod';

/** A document or request ID. The character set keeps a caller's value from forming a path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

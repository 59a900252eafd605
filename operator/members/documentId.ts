import { z } from 'zod';

/** Text that Firestore accepts as the ID of one document, and cannot take for a path. */
export const documentIdSchema = z
  .string()
  .trim()
  .regex(/^(?!\.\.?$|__.*__$)[^/]{1,300}$/, 'is not a document ID');

import { FUNCTIONS_REGION } from '../../../src/domain/region';
import {
  importEntriesRequestSchema,
  listImportsRequestSchema,
  previewImportRequestSchema,
  undoImportRequestSchema,
} from '../../../src/domain/transfer/schemas';
import { createMemberCallable } from '../shared/callable';
import { handleImportEntries } from './importEntries';
import { handleListImports } from './listImports';
import { handlePreviewImport } from './previewImport';
import { handleUndoImport } from './undoImport';

/** This module is evaluated before the entry point sets the global options. */
const OPTIONS = { region: FUNCTIONS_REGION };

export const previewImport = createMemberCallable(
  previewImportRequestSchema,
  (firestore, _now, uid, request) => handlePreviewImport(firestore, uid, request),
  OPTIONS,
);
export const importEntries = createMemberCallable(
  importEntriesRequestSchema,
  handleImportEntries,
  OPTIONS,
);
export const listImports = createMemberCallable(
  listImportsRequestSchema,
  (firestore, _now, uid, request) => handleListImports(firestore, uid, request),
  OPTIONS,
);
export const undoImport = createMemberCallable(undoImportRequestSchema, handleUndoImport, OPTIONS);

import { splitIntoBatches } from '@/domain/transfer/batches';
import {
  type CsvPart,
  type ExportMonth,
  type CsvRecord,
  formatCsvRecords,
  joinCsvRecords,
  listExportMonths,
} from '@/domain/transfer/logCsv';
import {
  IMPORT_BATCH_SIZE,
  type ImportedEntry,
  type ImportEntriesRequest,
  importEntriesResponseSchema,
  type ImportSummary,
  listImportsResponseSchema,
  previewImportResponseSchema,
  undoImportResponseSchema,
} from '@/domain/transfer/schemas';

import { callFunction } from './callables';
import { getRefusalReason } from './failures';
import type { Runtime } from './runtime';
import type { Services } from './types';

export async function countImportedEntries(
  services: Services,
  childId: string,
  entries: ImportedEntry[],
): Promise<number> {
  if (entries.length === 0) return 0;
  const request = { childId, sourceKeys: entries.map(({ sourceKey }) => sourceKey) };
  const response = await callFunction(
    services,
    'previewImport',
    request,
    previewImportResponseSchema,
  );
  return response.existingCount;
}

/** Returns the number of added entries. After a failure, call it again with the same request. */
export async function importEntries(
  services: Services,
  { entries, ...ids }: ImportEntriesRequest,
  onProgress: (sentCount: number) => void,
): Promise<number> {
  let addedCount = 0;
  let sentCount = 0;
  for (const batch of splitIntoBatches(entries, IMPORT_BATCH_SIZE)) {
    const request = { ...ids, entries: batch };
    const response = await callFunction(
      services,
      'importEntries',
      request,
      importEntriesResponseSchema,
    );
    addedCount = response.addedCount;
    sentCount += batch.length;
    onProgress(sentCount);
  }
  return addedCount;
}

export async function fetchImports(services: Services, childId: string): Promise<ImportSummary[]> {
  const response = await callFunction(
    services,
    'listImports',
    { childId },
    listImportsResponseSchema,
  );
  return response.imports;
}

export async function undoImport(services: Services, importId: string): Promise<void> {
  try {
    let response;
    do {
      response = await callFunction(services, 'undoImport', { importId }, undoImportResponseSchema);
    } while (response.remainingCount > 0);
  } catch (error) {
    // The record is gone once an undo has finished, also one whose response was lost.
    if (getRefusalReason(error) !== 'importNotFound') throw error;
  }
}

export type ExportPlan =
  { kind: 'empty' } | { kind: 'whole'; part: CsvPart } | { kind: 'byMonth'; months: ExportMonth[] };

/** Reads the log from its newest month back, and stops once it exceeds one share. */
export async function createExportPlan(
  { care, services }: Pick<Runtime, 'care' | 'services'>,
  childId: string,
): Promise<ExportPlan> {
  const firstEntryAt = await care.findFirstEntryAt(childId);
  if (firstEntryAt === null) return { kind: 'empty' };

  const months = listExportMonths(firstEntryAt, services.clock.getNow());
  let records: CsvRecord[] = [];
  for (const month of months) {
    records = [...formatCsvRecords(await care.readEntries(childId, month)), ...records];
    if (joinCsvRecords(records).length > 1) return { kind: 'byMonth', months };
  }
  const [part] = joinCsvRecords(records);
  return part ? { kind: 'whole', part } : { kind: 'empty' };
}

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useRuntime } from '@/context/RuntimeProvider';
import { type ImportedEntry, importSummarySchema } from '@/domain/transfer/schemas';
import { useAction } from '@/hooks/common/useAction';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { playHaptic, useToast } from '@/hooks/common/useToast';
import { refreshQueries } from '@/services/queryCache';
import { countImportedEntries, fetchImports, importEntries, undoImport } from '@/services/transfer';

const IMPORTS_KEY = 'imports';
const importListSchema = z.array(importSummarySchema);

export function useRecentImports(uid: string, childId: string) {
  const { services } = useRuntime();
  return useCachedQuery({
    ownerId: uid,
    key: [IMPORTS_KEY, childId],
    schema: importListSchema,
    fetchData: () => fetchImports(services, childId),
    staleTime: 0,
  });
}

/** An import or an undo changes the list even when it fails halfway. */
function useImportsRefresh(uid: string): () => void {
  const { queryClient } = useRuntime();
  return () => void refreshQueries(queryClient, [uid, IMPORTS_KEY]);
}

/** The import of one pasted text. Its retries share `importId`, so that one undo covers them. */
export function useImport(uid: string, childId: string, entries: ImportedEntry[]) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const refreshImports = useImportsRefresh(uid);
  const [importId] = useState(() => services.createId());
  const [sentCount, setSentCount] = useState(0);
  const [addedCount, setAddedCount] = useState<number | null>(null);

  const existingCountQuery = useQuery({
    queryKey: [uid, 'importPreview', childId, importId],
    queryFn: () => countImportedEntries(services, childId, entries),
    staleTime: Infinity,
    gcTime: 0,
  });
  const action = useAction(
    async () => {
      setSentCount(0);
      const request = { childId, importId, entries };
      setAddedCount(await importEntries(services, request, setSentCount).finally(refreshImports));
      playHaptic('success');
    },
    { offlineText: t('transfer.import.interrupted') },
  );

  return { importId, existingCountQuery, action, sentCount, addedCount };
}

export function useUndoImport(uid: string, importId: string, onUndone: () => void) {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { showSuccess } = useToast();
  const refreshImports = useImportsRefresh(uid);
  return useAction(
    async () => {
      await undoImport(services, importId).finally(refreshImports);
      showSuccess(t('transfer.undo.done'));
      onUndone();
    },
    { offlineText: t('transfer.undo.offline') },
  );
}

import { useState } from 'react';

import type { Child } from '@/domain/children/schemas';
import type { PastedExport } from '@/domain/transfer/pastedText';
import { useImport } from '@/hooks/transfer/useImports';

import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';

interface ImportFlowProps {
  uid: string;
  child: Child;
}

function PastedImport({
  uid,
  child,
  pasted,
  onClose,
}: ImportFlowProps & { pasted: PastedExport; onClose(): void }) {
  const { importId, existingCountQuery, action, sentCount, addedCount } = useImport(
    uid,
    child.id,
    pasted.entries,
  );
  const totalCount = pasted.entries.length;

  if (addedCount !== null) {
    return (
      <ImportResult
        uid={uid}
        importId={importId}
        addedCount={addedCount}
        totalCount={totalCount}
        onClose={onClose}
      />
    );
  }
  if (action.isBusy) return <ImportProgress sentCount={sentCount} totalCount={totalCount} />;
  return (
    <ImportPreview
      child={child}
      pasted={pasted}
      existingCountQuery={existingCountQuery}
      failureText={action.failureText}
      onImport={() => action.run()}
      onClose={onClose}
    />
  );
}

/** Paste, preview, progress and result. */
export function ImportFlow(props: ImportFlowProps) {
  const [pasted, setPasted] = useState<PastedExport | null>(null);
  if (!pasted) return <ImportStart {...props} onPaste={setPasted} />;
  return <PastedImport {...props} pasted={pasted} onClose={() => setPasted(null)} />;
}

import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { EditorFallback, NewEntryEditor, StoredEntryEditor } from '@/components/entry/EntryEditor';
import { MemberGate } from '@/components/navigation/MemberGate';
import { NotFoundState } from '@/components/navigation/NotFoundState';
import { entryTypeSchema } from '@/domain/log/schemas';
import { calendarDateSchema } from '@/domain/time/schemas';

const paramsSchema = z.union([
  z.object({ entryId: z.string(), childId: z.string(), date: calendarDateSchema }),
  z.object({
    type: entryTypeSchema,
    date: calendarDateSchema.optional(),
    entryId: z.undefined().optional(),
  }),
]);

export default function EntryScreen() {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  if (!params) {
    return (
      <EditorFallback>
        <NotFoundState />
      </EditorFallback>
    );
  }
  return (
    <MemberGate>
      {() =>
        params.entryId !== undefined ? (
          <StoredEntryEditor {...params} />
        ) : (
          <NewEntryEditor {...params} />
        )
      }
    </MemberGate>
  );
}

import { z } from 'zod';

// The Firestore emulator keeps the listeners of a closed stream and runs their queries after every
// commit, so each app that goes offline or is killed slows down all later ones. The test harnesses
// therefore follow the messages of each listen stream, and remove the listeners that remain.

const messageSchema = z.object({
  database: z.string(),
  addTarget: z.object({ targetId: z.number() }).optional(),
  removeTarget: z.number().optional(),
});

export interface ListenStream {
  targetIds: Set<number>;
  messageCount: number;
  database?: string;
}

export function createListenStream(): ListenStream {
  return { targetIds: new Set(), messageCount: 0 };
}

export function isListenUrl(url: string): boolean {
  return url.includes('/Listen/channel');
}

/** The response to a stream's first request names its session. */
export function parseSessionId(responseText: string): string | undefined {
  return /"c","([^"]+)"/.exec(responseText)?.[1];
}

export function recordMessages(stream: ListenStream, requestBody: string): void {
  const fields = new URLSearchParams(requestBody);
  for (const [name, text] of fields) {
    if (!name.endsWith('___data__')) continue;
    const { database, addTarget, removeTarget } = messageSchema.parse(JSON.parse(text));
    stream.database = database;
    if (addTarget) stream.targetIds.add(addTarget.targetId);
    if (removeTarget) stream.targetIds.delete(removeTarget);
  }
  stream.messageCount = Number(fields.get('ofs')) + Number(fields.get('count'));
}

/** The form-encoded body of a request that removes all of the stream's listeners. */
export function createRemovalBody({ database, targetIds, messageCount }: ListenStream): string {
  const body = new URLSearchParams({ count: `${targetIds.size}`, ofs: `${messageCount}` });
  [...targetIds].forEach((removeTarget, index) =>
    body.set(`req${index}___data__`, JSON.stringify({ database, removeTarget })),
  );
  return body.toString();
}

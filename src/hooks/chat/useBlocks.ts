import { z } from 'zod';

import { useRuntime } from '@/context/RuntimeProvider';
import { type Block, blockSchema } from '@/domain/chat/schemas';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { createBlock, deleteBlock, fetchBlocks } from '@/services/chat/moderation';
import { createQueryPersister } from '@/services/queryCache';

const BLOCKS_QUERY_KEY = 'blocks';
const blocksSchema = z.array(blockSchema);

export function useBlocks(uid: string) {
  return useCachedQuery({
    ownerId: uid,
    key: [BLOCKS_QUERY_KEY],
    schema: blocksSchema,
    fetchData: (firestore) => fetchBlocks(firestore, uid),
  });
}

export function useBlockActions(uid: string) {
  const runtime = useRuntime();
  const { services, queryClient } = runtime;
  const queryKey = [uid, BLOCKS_QUERY_KEY];

  /**
   * Replaces the block with `blockId`, and fetches nothing: Firestore answers a query from an equal
   * one that is still pending, whose result can be older than the write.
   */
  async function replaceBlock(blockId: string, newBlocks: Block[]): Promise<void> {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<Block[]>(queryKey, (blocks = []) =>
      blocks.filter(({ id }) => id !== blockId).concat(newBlocks),
    );
    await createQueryPersister(runtime, uid, blocksSchema).persistQueryByKey(queryKey, queryClient);
  }

  return {
    async blockMember(blockedUserId: string, blockedNickname: string): Promise<void> {
      const block = await createBlock(services, { userId: uid, blockedUserId, blockedNickname });
      await replaceBlock(block.id, [block]);
    },
    async unblockMember(blockId: string): Promise<void> {
      await deleteBlock(services, blockId);
      await replaceBlock(blockId, []);
    },
  };
}

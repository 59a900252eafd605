import { z } from 'zod';

import { useRuntime } from '@/context/RuntimeProvider';
import { type Block, blockSchema } from '@/domain/chat/schemas';
import { useCachedQuery } from '@/hooks/common/useCachedQuery';
import { createBlock, deleteBlock, fetchBlocks } from '@/services/chat/moderation';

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
  const { services, queryClient } = useRuntime();
  const queryKey = [uid, BLOCKS_QUERY_KEY];

  function updateBlocks(update: (blocks: Block[]) => Block[]): void {
    queryClient.setQueryData<Block[]>(queryKey, (blocks = []) => update(blocks));
    // Only a fetch updates the stored copy.
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    async blockMember(blockedUserId: string, blockedNickname: string): Promise<void> {
      const block = await createBlock(services, { userId: uid, blockedUserId, blockedNickname });
      updateBlocks((blocks) => [...blocks, block]);
    },
    async unblockMember(blockId: string): Promise<void> {
      await deleteBlock(services, blockId);
      updateBlocks((blocks) => blocks.filter(({ id }) => id !== blockId));
    },
  };
}

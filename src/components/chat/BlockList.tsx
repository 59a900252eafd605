import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorText,
  ListCard,
  ListRow,
  ListSkeleton,
  QueryFallback,
  Text,
} from '@/components/ui';
import type { Block } from '@/domain/chat/schemas';
import { useBlockActions, useBlocks } from '@/hooks/chat/useBlocks';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';

import { Avatar } from './Avatar';

function BlockRow({ block: { id, userId, blockedNickname: nickname } }: { block: Block }) {
  const { t } = useTranslation();
  const { unblockMember } = useBlockActions(userId);
  const { showSuccess } = useToast();
  const action = useAction(
    async () => {
      await unblockMember(id);
      showSuccess(t('chat.unblocked', { nickname }));
    },
    { offlineText: t('failure.offline') },
  );
  return (
    <>
      <ListRow
        title={nickname}
        leading={<Avatar nickname={nickname} />}
        trailing={
          <Button
            variant="plain"
            label={t('chat.unblock')}
            paddingHorizontal="1"
            isBusy={action.isBusy}
            onPress={action.run}
          />
        }
      />
      <ErrorText message={action.failureText} />
    </>
  );
}

export function BlockList({ uid }: { uid: string }) {
  const { t } = useTranslation();
  const blocks = useBlocks(uid);

  if (!blocks.data)
    return <QueryFallback query={blocks} skeleton={<ListSkeleton rowCount={3} />} />;
  if (blocks.data.length === 0) {
    return <EmptyState title={t('chat.noBlocksTitle')} message={t('chat.noBlocksMessage')} />;
  }
  return (
    <>
      <Text color="muted">{t('chat.blocksMessage')}</Text>
      <ListCard>
        {blocks.data.map((block) => (
          <BlockRow key={block.id} block={block} />
        ))}
      </ListCard>
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  ConfirmSheet,
  ErrorText,
  Icon,
  IconBadge,
  ListRow,
  Sheet,
  Tappable,
  Text,
  TOUCH_TARGET,
} from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { type ChatMessage, type ReportReason, reportReasonSchema } from '@/domain/chat/schemas';
import { useProfile } from '@/hooks/auth/useSession';
import { useBlockActions } from '@/hooks/chat/useBlocks';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';
import { deleteMessage } from '@/services/chat/messages';
import { reportMessage } from '@/services/chat/moderation';

interface MessageSheetProps {
  message: ChatMessage;
  onClose(): void;
}

type MemberSheetProps = MessageSheetProps & { uid: string };

function MessageQuote({ text }: { text: string }) {
  return (
    <Column padding="3" borderRadius="control" backgroundColor="surface-tint">
      <Text variant="detail" numberOfLines={3}>
        {text}
      </Text>
    </Column>
  );
}

export function DeleteMessageSheet({
  message,
  onDeleted,
  onClose,
}: MessageSheetProps & { onDeleted(messageId: string): void }) {
  const { t } = useTranslation();
  const services = useServices();
  const action = useAction(
    async () => {
      await deleteMessage(services, message);
      onDeleted(message.id);
      onClose();
    },
    { offlineText: t('failure.offline') },
  );
  return (
    <ConfirmSheet
      title={t('chat.deleteTitle')}
      message={t('chat.deleteMessage')}
      confirmLabel={t('chat.delete')}
      isBusy={action.isBusy}
      errorMessage={action.failureText}
      onConfirm={action.run}
      onClose={onClose}
    >
      <MessageQuote text={message.text} />
    </ConfirmSheet>
  );
}

function ReportForm({ uid, message, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const services = useServices();
  const { showSuccess } = useToast();
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const action = useAction(
    async (reason: ReportReason) => {
      await reportMessage(services, uid, message, reason);
      showSuccess(t('chat.reported'));
      onClose();
    },
    { offlineText: t('failure.offline') },
  );
  return (
    <>
      <Column role="radiogroup">
        {reportReasonSchema.options.map((reason) => (
          <Tappable
            key={reason}
            role="radio"
            isChecked={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
            flexDirection="row"
            alignItems="center"
            gap="3"
            minHeight={TOUCH_TARGET}
          >
            <Icon
              name={reason === selectedReason ? 'radiobox-marked' : 'radiobox-blank'}
              color={reason === selectedReason ? 'primary' : 'muted'}
            />
            <Text flex={1}>{t(`chat.reasons.${reason}`)}</Text>
          </Tappable>
        ))}
      </Column>
      <ErrorText message={action.failureText} />
      <Button
        label={t('chat.sendReport')}
        isDisabled={!selectedReason}
        isBusy={action.isBusy}
        onPress={() => selectedReason && action.run(selectedReason)}
      />
    </>
  );
}

interface BlockFormProps {
  uid: string;
  authorId: string;
  nickname: string;
  onClose(): void;
}

function BlockForm({ uid, authorId, nickname, onClose }: BlockFormProps) {
  const { t } = useTranslation();
  const { blockMember } = useBlockActions(uid);
  const { showSuccess } = useToast();
  const action = useAction(
    async () => {
      await blockMember(authorId, nickname);
      showSuccess(t('chat.blocked', { nickname }));
      onClose();
    },
    { offlineText: t('failure.offline') },
  );
  return (
    <>
      <Text color="muted">{t('chat.blockMessage')}</Text>
      <ErrorText message={action.failureText} />
      <Button
        variant="danger"
        label={t('chat.block')}
        isBusy={action.isBusy}
        onPress={action.run}
      />
      <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
    </>
  );
}

/** The steps share one sheet, because iOS cannot present a modal while another one is closing. */
export function MessageOptionsSheet(props: MemberSheetProps) {
  const { uid, message, onClose } = props;
  const { t } = useTranslation();
  const isBanned = useProfile()?.isBanned;
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const nickname = message.nickname ?? t('chat.formerMember');
  const titles = {
    menu: nickname,
    report: t('chat.reportTitle'),
    block: t('chat.blockTitle', { nickname }),
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      <MessageQuote text={message.text} />
      {step === 'menu' && (
        <Column>
          {!isBanned && (
            <ListRow
              title={t('chat.report')}
              detail={t('chat.reportDetail')}
              leading={<IconBadge name="flag-outline" tone="points" />}
              onPress={() => setStep('report')}
            />
          )}
          {message.userId && (
            <ListRow
              title={t('chat.block')}
              detail={t('chat.blockDetail')}
              leading={<IconBadge name="account-cancel-outline" tone="danger" />}
              onPress={() => setStep('block')}
            />
          )}
        </Column>
      )}
      {step === 'report' && <ReportForm {...props} />}
      {step === 'block' && message.userId && (
        <BlockForm uid={uid} authorId={message.userId} nickname={nickname} onClose={onClose} />
      )}
    </Sheet>
  );
}

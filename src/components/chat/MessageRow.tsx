import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, IconButton, Row, Text } from '@/components/ui';
import type { ChatMessage } from '@/domain/chat/schemas';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { useToday } from '@/hooks/common/useClock';
import { useFormat } from '@/hooks/common/useFormat';

import { Avatar } from './Avatar';

const BUBBLE_APPEARANCES = {
  own: { backgroundColor: 'primary', borderColor: 'primary', color: 'on-primary' },
  other: { backgroundColor: 'surface', borderColor: 'border', color: 'text' },
  deleted: { backgroundColor: 'transparent', borderColor: 'border', color: 'muted' },
} as const;

function DayDivider({ instant }: { instant: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();

  function getLabel(): string {
    const date = getLocalDate(instant);
    if (date === today) return t('chat.today');
    if (date === addCalendarDays(today, -1)) return t('chat.yesterday');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(instant, isThisYear ? 'weekdayMonthDay' : 'full');
  }

  return (
    <Text variant="label" color="muted" role="heading" textAlign="center" paddingVertical="3">
      {getLabel()}
    </Text>
  );
}

function Bubble({ message, isOwn }: { message: ChatMessage; isOwn: boolean }) {
  const { t } = useTranslation();
  const author = isOwn ? 'own' : 'other';
  const { color, ...frame } = BUBBLE_APPEARANCES[message.deleted ? 'deleted' : author];
  return (
    <Column
      flexShrink={1}
      paddingHorizontal="3.5"
      paddingVertical="2.5"
      borderWidth={1}
      borderTopLeftRadius={isOwn ? 18 : 5}
      borderTopRightRadius={18}
      borderBottomLeftRadius={18}
      borderBottomRightRadius={isOwn ? 5 : 18}
      {...frame}
    >
      <Text color={color}>{message.deleted ? t('chat.deleted') : message.text}</Text>
    </Column>
  );
}

interface MessageRowProps {
  message: ChatMessage;
  isOwn: boolean;
  isFirstOfDay: boolean;
  onOpenOptions(message: ChatMessage): void;
}

/** Each snapshot parses its whole page again, so an unchanged message has a new identity. */
function arePropsEqual(previous: MessageRowProps, next: MessageRowProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, isOwn, isFirstOfDay, onOpenOptions } = props;
  const { t } = useTranslation();
  const time = useFormat().formatDate(message.createdAt, 'time');
  const nickname = message.nickname ?? t('chat.formerMember');
  const optionsButton = !message.deleted && (
    <IconButton
      variant="plain"
      icon="dots-horizontal"
      label={isOwn ? t('chat.ownOptions') : t('chat.options', { nickname })}
      onPress={() => onOpenOptions(message)}
    />
  );

  return (
    <Column paddingHorizontal="4" paddingBottom="3">
      {isFirstOfDay && <DayDivider instant={message.createdAt} />}
      {isOwn ? (
        <Column testID="chat-message" gap="1" paddingLeft="8">
          <Row justifyContent="flex-end">
            {optionsButton}
            <Bubble message={message} isOwn />
          </Row>
          <Text variant="label" color="muted" textAlign="right">
            {time}
          </Text>
        </Column>
      ) : (
        <Row testID="chat-message" gap="2" alignItems="flex-start">
          <Avatar nickname={message.nickname} />
          <Column flex={1} gap="1">
            <Row gap="1.5">
              <Text variant="labelStrong" color="muted" numberOfLines={1} flexShrink={1}>
                {nickname}
              </Text>
              <Text variant="label" color="muted" flexShrink={0}>
                {time}
              </Text>
            </Row>
            <Row>
              <Bubble message={message} isOwn={false} />
              {optionsButton}
            </Row>
          </Column>
        </Row>
      )}
    </Column>
  );
}, arePropsEqual);

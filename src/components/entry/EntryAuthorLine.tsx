import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import type { LogEntry } from '@/domain/log/schemas';
import { useEntryAuthor } from '@/hooks/log/useEntryAuthor';

export function EntryAuthorLine({ entry }: { entry: LogEntry }) {
  const { t } = useTranslation();
  const name = useEntryAuthor(entry.childId).getAuthorName(entry);
  if (!name) return null;
  return (
    <Row gap="1.5">
      <Icon name="account-outline" color="muted" size={18} />
      <Text variant="detail" color="muted" flex={1}>
        {t(entry.supersedesEntryId ? 'log.author.editedBy' : 'log.author.loggedBy', { name })}
      </Text>
    </Row>
  );
}

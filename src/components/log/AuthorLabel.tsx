import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

export function AuthorLabel({ name }: { name: string }) {
  const { t } = useTranslation();
  return (
    <Row gap="0.5" maxWidth="100%">
      <Icon name="account-outline" color="muted" size={13} />
      <Text
        variant="label"
        color="muted"
        aria-label={t('log.author.loggedBy', { name })}
        numberOfLines={1}
        flexShrink={1}
      >
        {name}
      </Text>
    </Row>
  );
}

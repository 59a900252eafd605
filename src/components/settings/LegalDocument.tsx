import { useTranslation } from 'react-i18next';

import { Card, Column, ListCard, ScrollBody, Text } from '@/components/ui';

import { ContactRow, SUPPORT_URL } from './ContactRow';

export function LegalDocument({ name }: { name: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  const sections = t(`legal.${name}.sections`, { returnObjects: true });
  return (
    <ScrollBody>
      <Card gap="5">
        {sections.map(({ heading, body }) => (
          <Column key={heading} gap="1">
            <Text variant="heading" role="heading">
              {heading}
            </Text>
            <Text lineHeight={1.6}>{body}</Text>
          </Column>
        ))}
      </Card>
      {SUPPORT_URL && (
        <ListCard>
          <ContactRow url={SUPPORT_URL} />
        </ListCard>
      )}
    </ScrollBody>
  );
}

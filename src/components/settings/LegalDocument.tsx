import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Card, Column, ListCard, ScrollBody, Text } from '@/components/ui';

import { ContactRow, SUPPORT_URL } from './ContactRow';

export function LegalDocument({ name }: { name: 'terms' | 'privacy' }) {
  const { t } = useTranslation();
  // index.ts requires these settings at launch.
  const settings = Constants.expoConfig?.extra;
  const operator = {
    name: settings?.OPERATOR_NAME,
    address: settings?.OPERATOR_ADDRESS,
    representative: settings?.OPERATOR_REPRESENTATIVE,
  };
  const sections = [
    ...t(`legal.${name}.sections`, { returnObjects: true }),
    { heading: t('legal.operator.heading'), body: t('legal.operator.body', operator) },
  ];
  return (
    <ScrollBody>
      <Card gap="5">
        <Text lineHeight={1.6}>{t(`legal.${name}.intro`, operator)}</Text>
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

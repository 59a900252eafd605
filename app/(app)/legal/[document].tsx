import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, Column, Screen, ScrollBody, StackHeader, Text } from '@/components/ui';

export default function LegalScreen() {
  const { t } = useTranslation();
  const { document } = useLocalSearchParams<{ document: string }>();
  const { title, sections } = t(document === 'privacy' ? 'legal.privacy' : 'legal.terms', {
    returnObjects: true,
  });
  return (
    <Screen header={<StackHeader title={title} />}>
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
      </ScrollBody>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Mascot } from '@/components/illustrations/Mascot';
import { Column, Tappable, Text } from '@/components/ui';

export function MascotGreeting() {
  const { t } = useTranslation();
  const [tapCount, setTapCount] = useState(0);
  const messages = t('home.greetings', { returnObjects: true });

  return (
    <Tappable
      onPress={() => setTapCount(tapCount + 1)}
      flexDirection="row"
      alignItems="flex-end"
      gap="1"
      paddingRight="1.5"
      zIndex={1}
    >
      <Column marginBottom={-10}>
        <Mascot pose="default" size={112} />
      </Column>
      <Column
        flex={1}
        minHeight={80}
        justifyContent="center"
        marginVertical="2.5"
        paddingHorizontal="3.5"
        paddingVertical="2.5"
        borderRadius="control"
        borderBottomLeftRadius={4}
        backgroundColor="surface"
      >
        <Text aria-live="polite">{messages[tapCount % messages.length]}</Text>
      </Column>
    </Tappable>
  );
}

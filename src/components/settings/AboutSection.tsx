import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionHeading, Text } from '@/components/ui';

import { ContactRow, SUPPORT_URL } from './ContactRow';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading>{t('settings.about')}</SectionHeading>
      <ListCard>
        <ListRow title={t('legal.terms.title')} onPress={() => router.navigate('/legal/terms')} />
        <ListRow
          title={t('legal.privacy.title')}
          onPress={() => router.navigate('/legal/privacy')}
        />
        <ListRow title={t('settings.licenses')} onPress={() => router.navigate('/licenses')} />
        {SUPPORT_URL && <ContactRow url={SUPPORT_URL} />}
        <ListRow
          title={t('settings.version')}
          trailing={<Text color="muted">{Constants.expoConfig?.version}</Text>}
        />
      </ListCard>
    </>
  );
}

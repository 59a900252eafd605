import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';

import { Icon, ListCard, ListRow, SectionHeading, Text } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';

const SUPPORT_URL = z.url().safeParse(Constants.expoConfig?.extra?.SUPPORT_URL).data;

function ContactRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const { toasts } = useRuntime();

  // A phone without a mail app cannot open a mailto: URL.
  function showAddress(): void {
    const address = url.replace(/^mailto:/, '');
    toasts.show({ kind: 'error', message: t('settings.contactFailed', { address }) });
  }

  return (
    <ListRow
      title={t('settings.contact')}
      trailing={<Icon name="open-in-new" color="muted" size={20} />}
      onPress={() => Linking.openURL(url).catch(showAddress)}
    />
  );
}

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
        {SUPPORT_URL && <ContactRow url={SUPPORT_URL} />}
        <ListRow
          title={t('settings.version')}
          trailing={<Text color="muted">{Constants.expoConfig?.version}</Text>}
        />
      </ListCard>
    </>
  );
}

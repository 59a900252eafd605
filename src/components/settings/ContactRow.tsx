import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { z } from 'zod';

import { Icon, ListRow } from '@/components/ui';
import { useRuntime } from '@/context/RuntimeProvider';

export const SUPPORT_URL = z.url().safeParse(Constants.expoConfig?.extra?.SUPPORT_URL).data;

export function ContactRow({ url }: { url: string }) {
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

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ContactRow, SUPPORT_URL } from '@/components/settings/ContactRow';
import { ListCard, ListRow, SectionHeading } from '@/components/ui';
import { useUid } from '@/hooks/auth/useSession';

export function SafetySection() {
  const { t } = useTranslation();
  const isMember = useUid() !== null;
  return (
    <>
      <SectionHeading>{t('chat.safety')}</SectionHeading>
      <ListCard>
        {isMember && (
          <ListRow
            title={t('chat.blockedMembers')}
            onPress={() => router.navigate('/chat/blocked')}
          />
        )}
        <ListRow title={t('legal.terms.title')} onPress={() => router.navigate('/legal/terms')} />
        {SUPPORT_URL && <ContactRow url={SUPPORT_URL} />}
      </ListCard>
    </>
  );
}

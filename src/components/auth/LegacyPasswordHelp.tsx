import { useTranslation } from 'react-i18next';

import { ContactRow, SUPPORT_URL } from '@/components/settings/ContactRow';
import { Column, ListCard, Notice } from '@/components/ui';

export function LegacyPasswordHelp() {
  const { t } = useTranslation();
  return (
    <Column gap="2" marginTop="2">
      <Notice
        tone="primary"
        icon="card-account-details-outline"
        title={t('auth.legacyHelpTitle')}
        message={t('auth.legacyHelpMessage')}
      />
      {SUPPORT_URL && (
        <ListCard>
          <ContactRow url={SUPPORT_URL} />
        </ListCard>
      )}
    </Column>
  );
}

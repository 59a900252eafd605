import { useTranslation } from 'react-i18next';

import { Card, Column, ErrorText, SectionHeading, SwitchRow, Text } from '@/components/ui';
import type { Profile } from '@/domain/accounts/schemas';
import { useIsOnline } from '@/hooks/common/useNetwork';
import { useProfileUpdate } from '@/hooks/settings/useProfileUpdate';

export function MapSection({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const update = useProfileUpdate(profile.id);

  return (
    <>
      <SectionHeading>{t('settings.map')}</SectionHeading>
      <Card paddingTop="1">
        <Column gap="1">
          <SwitchRow
            icon="map-marker-radius-outline"
            tone="breast"
            title={t('settings.mapVisible')}
            detail={isOnline ? undefined : t('settings.connectToChange')}
            isOn={profile.mapVisible}
            isDisabled={!isOnline || update.isBusy}
            onChange={(mapVisible) => update.run({ mapVisible })}
          />
          <Text variant="detail" color="muted">
            {t('settings.mapShared')}
          </Text>
          <ErrorText message={update.failureText} />
        </Column>
      </Card>
    </>
  );
}

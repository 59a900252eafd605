import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Column, ErrorText, IconBadge, ListRow, Sheet } from '@/components/ui';
import { useChildren } from '@/hooks/children/useChildren';
import { useOptIn } from '@/hooks/map/useMapVisibility';

import { LocationNotice } from './LocationNotice';

const DISCLOSURES = [
  { key: 'sharedArea', icon: 'map-marker-radius-outline', tone: 'breast' },
  { key: 'sharedBand', icon: 'baby-face-outline', tone: 'milk' },
  { key: 'sharedCount', icon: 'shield-check-outline', tone: 'primary' },
] as const;

/** The one way to turn the map visibility on, from the map and from Settings. */
export function OptInSheet({ uid, onClose }: { uid: string; onClose(): void }) {
  const { t } = useTranslation();
  const { children, isLoaded } = useChildren();
  const optIn = useOptIn(uid, onClose);

  function openChildForm(): void {
    onClose();
    router.push('/children/new');
  }

  return (
    <Sheet title={t('map.optInTitle')} onClose={onClose}>
      <Column>
        {DISCLOSURES.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconBadge name={icon} tone={tone} />}
            title={t(`map.${key}`)}
            detail={t(`map.${key}Detail`)}
          />
        ))}
      </Column>
      {optIn.locationProblem && <LocationNotice problem={optIn.locationProblem} />}
      <ErrorText message={optIn.failureText} />
      {isLoaded && children.length === 0 ? (
        <Button label={t('map.childAction')} onPress={openChildForm} />
      ) : (
        <Button icon="heart" label={t('map.optIn')} isBusy={optIn.isBusy} onPress={optIn.run} />
      )}
      <Button variant="plain" label={t('map.notNow')} onPress={onClose} />
    </Sheet>
  );
}

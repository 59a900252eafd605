import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Icon,
  ListCard,
  MascotPortrait,
  Row,
  SectionHeading,
  Tappable,
  Text,
} from '@/components/ui';
import type { MapArea } from '@/domain/map/areas';
import { useMapText } from '@/hooks/map/useMapText';

function EmptyAreas() {
  const { t } = useTranslation();
  return (
    <Card flexDirection="row" alignItems="center" gap="3">
      <MascotPortrait pose="sleeping" size={72} />
      <Column flex={1} gap="0.5">
        <Text variant="heading" role="heading">
          {t('map.emptyTitle')}
        </Text>
        <Text variant="detail" color="muted">
          {t('map.emptyMessage')}
        </Text>
      </Column>
    </Card>
  );
}

/** The map's counts as text, which is also its alternative for screen readers. */
export function AreaList({ areas, onSelect }: { areas: MapArea[]; onSelect(area: MapArea): void }) {
  const { t } = useTranslation();
  const { getPrefectureName, getFamilyText, getTotalText } = useMapText();
  if (areas.length === 0) return <EmptyAreas />;

  return (
    <>
      <Row flexWrap="wrap" alignItems="baseline" justifyContent="space-between" columnGap="3">
        <SectionHeading>{t('map.areas')}</SectionHeading>
        <Text variant="detail" color="muted">
          {getTotalText(areas.reduce((total, area) => total + area.familyCount, 0))}
        </Text>
      </Row>
      <ListCard>
        {areas.map((area) => (
          <Tappable
            key={area.prefecture}
            flexDirection="row"
            alignItems="center"
            gap="2"
            minHeight={48}
            onPress={() => onSelect(area)}
          >
            <Text variant="strong" flex={1}>
              {getPrefectureName(area.prefecture)}
            </Text>
            <Text variant="detailMedium" color="muted">
              {getFamilyText(area.familyCount)}
            </Text>
            <Icon name="heart" color="breast" size={18} />
          </Tappable>
        ))}
      </ListCard>
      <Text variant="detail" color="muted">
        {t('map.areasNote')}
      </Text>
    </>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findNearestCapital } from '@/domain/map/areas';
import type { Heart } from '@/domain/map/hearts';
import type { Coordinates } from '@/domain/map/schemas';
import { useFormat } from '@/hooks/common/useFormat';
import { usePrefectureName } from '@/hooks/common/usePrefectureName';

export function useMapText() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getPrefectureName = usePrefectureName();

  return useMemo(() => {
    const getAreaName = (coordinates: Coordinates) =>
      t('map.nearArea', {
        prefecture: getPrefectureName(findNearestCapital(coordinates).prefecture),
      });
    const getFamilyText = (count: number) =>
      t('map.familyCount', { count, total: formatNumber(count) });
    const getTotalText = (count: number) =>
      t('map.totalCount', { count, total: formatNumber(count) });
    const getHeartLabel = (heart: Heart) =>
      heart.familyCount === 0
        ? t('map.ownHeart')
        : t('map.heartLabel', {
            area: getAreaName(heart),
            families: getFamilyText(heart.familyCount),
          });
    return { getPrefectureName, getAreaName, getFamilyText, getTotalText, getHeartLabel };
  }, [t, formatNumber, getPrefectureName]);
}

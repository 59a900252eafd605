import { useTranslation } from 'react-i18next';

import type { Pack } from '@/domain/points/schemas';
import { useFormat } from '@/hooks/common/useFormat';

/** Returns a function that gives "Dakko Soft Tape · M · 58 diapers", or the name alone for goods. */
export function usePackText(): (pack: Pack) => string {
  const { t } = useTranslation();
  const { selectText } = useFormat();
  return (pack) => {
    const name = selectText(pack.name, pack.nameJa);
    if (pack.category === 'goods') return name;
    return t('points.diaperPack', { name, size: pack.size, pieceCount: pack.pieceCount });
  };
}

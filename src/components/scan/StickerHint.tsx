import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { palette } from '@/components/illustrations/palette';
import { Card, Column, Text } from '@/components/ui';

const FINDER_PATTERNS = 'M28 14h12v12H28zM52 14h12v12H52zM28 38h12v12H28z';
const MODULES =
  'M32 18h4v4h-4zM56 18h4v4h-4zM32 42h4v4h-4zM44 13h4v8h-4zM27 30h8v4h-8zM40 30h8v4h-8zM44 38h4v13h-4zM53 30h12v4H53zM51 38h6v5h-6zM59 45h6v6h-6z';
const DIGIT_GROUPS = 'M20 65h8M32 65h8M44 65h8M56 65h8M69 65h2';

/** A sticker whose number is outlined. */
function StickerIllustration() {
  return (
    <Svg width={92} height={84} viewBox="0 0 92 84" aria-hidden>
      <G transform="rotate(-5 46 42)">
        <Rect
          x={8}
          y={4}
          width={76}
          height={76}
          rx={10}
          fill={palette.white}
          stroke={palette.sage}
          strokeWidth={2}
        />
        <Path d={FINDER_PATTERNS} fill="none" stroke={palette.outline} strokeWidth={2.5} />
        <Path d={MODULES} fill={palette.outline} />
        <Rect
          x={14}
          y={58}
          width={64}
          height={14}
          rx={7}
          fill={palette.starDot}
          stroke={palette.star}
          strokeWidth={2}
        />
        <Path d={DIGIT_GROUPS} stroke={palette.outline} strokeWidth={3} />
      </G>
    </Svg>
  );
}

export function StickerHint() {
  const { t } = useTranslation();
  return (
    <Card flexDirection="row" alignItems="center" gap="3" padding="3">
      <StickerIllustration />
      <Column flex={1} gap="0.5">
        <Text variant="strong">{t('scan.whereToFindTitle')}</Text>
        <Text variant="detail" color="muted">
          {t('scan.whereToFind')}
        </Text>
      </Column>
    </Card>
  );
}

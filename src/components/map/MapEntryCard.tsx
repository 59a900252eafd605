import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CARD_STYLE, Column, Icon, Row, Tappable, Text } from '@/components/ui';
import { getViewPoint } from '@/domain/map/camera';
import { CAPITALS } from '@/domain/map/capitals';

import { HeartShape } from './HeartMarker';
import { JapanOutline } from './JapanOutline';

const PICTURE_SIZE = { width: 116, height: 124 };
const PICTURE_CAMERA = { latitude: 38.4, longitude: 137.5, zoom: 3.1 };
const HEART_SIZES: Record<string, number> = { '01': 18, '13': 28, '27': 22, '40': 18 };

function MapPicture() {
  return (
    <Column
      {...PICTURE_SIZE}
      aria-hidden
      overflow="hidden"
      borderRadius="control"
      backgroundColor="milk-tint"
      position="relative"
    >
      <JapanOutline camera={PICTURE_CAMERA} size={PICTURE_SIZE} />
      {CAPITALS.map((capital) => {
        const size = HEART_SIZES[capital.prefecture];
        if (!size) return null;
        const { x, y } = getViewPoint(capital, PICTURE_CAMERA, PICTURE_SIZE);
        return (
          <Column
            key={capital.prefecture}
            position="absolute"
            style={{ left: x - size / 2, top: y - size / 2 }}
          >
            <HeartShape size={size} color="breast" />
          </Column>
        );
      })}
    </Column>
  );
}

export function MapEntryCard() {
  const { t } = useTranslation();
  return (
    <Tappable
      {...CARD_STYLE}
      flexDirection="row"
      alignItems="center"
      gap="3.5"
      padding="3"
      onPress={() => router.push('/map')}
    >
      <MapPicture />
      <Column flex={1} gap="1">
        <Text variant="subtitle" maxFontSizeMultiplier={1.1}>
          {t('map.title')}
        </Text>
        <Text variant="detail" color="muted">
          {t('map.entryMessage')}
        </Text>
        <Row marginTop="1">
          <Text variant="detailStrong" color="primary" flexShrink={1}>
            {t('map.entryAction')}
          </Text>
          <Icon name="chevron-right" color="primary" size={18} />
        </Row>
      </Column>
    </Tappable>
  );
}

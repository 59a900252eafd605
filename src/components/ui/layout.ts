import { styled, View } from '@tamagui/core';

import { SHADOWS } from '@/theme/colors';

export const Column = View;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const CARD_STYLE = {
  backgroundColor: 'surface',
  borderColor: 'border',
  borderWidth: 1,
  borderRadius: 'card',
  boxShadow: SHADOWS.card,
} as const;

export const Card = styled(View, { ...CARD_STYLE, padding: '4' });

export const Divider = styled(View, { height: 1, backgroundColor: 'border' });

/** The smallest width and height of a control, in points. */
export const TOUCH_TARGET = 44;

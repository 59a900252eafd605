import { createSystemFont, createV6Config } from '@tamagui/config/v6-base';
import { createTamagui } from '@tamagui/core';

import { darkColors, lightColors } from './colors';

const baseConfig = createV6Config({
  // Tamagui's text components default to the key `color`.
  themes: {
    light: { ...lightColors, color: lightColors.text },
    dark: { ...darkColors, color: darkColors.text },
  },
  colorTokens: {},
});

const RADII = { small: 12, control: 16, card: 22, sheet: 28, pill: 999 };

function createBundledFont(family: string) {
  return createSystemFont({ font: { family } });
}

export const tamaguiConfig = createTamagui({
  ...baseConfig,
  tokens: {
    ...baseConfig.tokens,
    radius: RADII,
    // Tamagui requires every radius name to be a size name too.
    size: { ...baseConfig.tokens.size, ...RADII },
  },
  fonts: {
    body: createBundledFont('DMSans_400Regular'),
    medium: createBundledFont('DMSans_500Medium'),
    bold: createBundledFont('DMSans_700Bold'),
    display: createBundledFont('Fraunces_600SemiBold'),
    system: createSystemFont(),
  },
  settings: {
    ...baseConfig.settings,
    onlyAllowShorthands: false,
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    // Dynamic iOS colors follow the system scheme and would ignore the theme chosen in Settings.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});

type DakkoConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
  interface TamaguiCustomConfig extends DakkoConfig {}
}

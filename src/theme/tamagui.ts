import { createSystemFont, createV6Config } from '@tamagui/config/v6-base';
import { createTamagui } from '@tamagui/core';

import { darkColors, lightColors } from './colors';
import { TEXT_STYLES } from './typography';

const baseConfig = createV6Config({
  // Tamagui's text components default to the key `color`.
  themes: {
    light: { ...lightColors, color: lightColors.text },
    dark: { ...darkColors, color: darkColors.text },
  },
  colorTokens: {},
});

/** Each token is built at startup, so the config holds only the scales that the app uses. */
// prettier-ignore
const SPACES = {
  0: 0, 0.5: 2, 1: 4, 1.5: 6, 2: 8, 2.5: 10, 3: 12, 3.5: 14, 4: 16, 5: 20, 6: 24, 8: 32,
};
const RADII = { small: 12, control: 16, card: 22, sheet: 28, pill: 999 };

/** Without `family`, the system font. Text takes its size from `TEXT_STYLES`, not from a token. */
function createFont(family?: string) {
  return createSystemFont({ family, sizes: { 4: TEXT_STYLES.body.fontSize } });
}

export const tamaguiConfig = createTamagui({
  ...baseConfig,
  media: {},
  // Tamagui requires every radius name to be a size name too.
  tokens: { space: SPACES, radius: RADII, size: { ...SPACES, ...RADII } },
  fonts: {
    body: createFont('DMSans_400Regular'),
    medium: createFont('DMSans_500Medium'),
    bold: createFont('DMSans_700Bold'),
    display: createFont('Fraunces_600SemiBold'),
    system: createFont(),
  },
  settings: {
    ...baseConfig.settings,
    mediaQueryDefaultActive: {},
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

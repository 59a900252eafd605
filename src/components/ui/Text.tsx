import { Text as TamaguiText, type TextProps as TamaguiTextProps } from '@tamagui/core';

import { useLanguage } from '@/context/LanguageProvider';
import { FONT_FACES, TEXT_STYLES, type TextVariant } from '@/theme/typography';

export type TextProps = TamaguiTextProps & { variant?: TextVariant };

export function Text({ variant = 'body', ...props }: TextProps) {
  const { face, ...metrics } = TEXT_STYLES[variant];
  const font = FONT_FACES[useLanguage()][face];
  return <TamaguiText color="text" position="relative" {...font} {...metrics} {...props} />;
}

/** A small capitalized caption above a figure or a group. */
export function Overline(props: TextProps) {
  return (
    <Text variant="label" color="muted" textTransform="uppercase" letterSpacing={0.6} {...props} />
  );
}

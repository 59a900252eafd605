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
  // In Japanese text, capitals would change only a name in Latin letters.
  const textTransform = useLanguage() === 'en' ? 'uppercase' : 'none';
  return (
    <Text
      variant="label"
      color="muted"
      textTransform={textTransform}
      letterSpacing={0.6}
      {...props}
    />
  );
}

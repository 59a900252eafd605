import { TEXT_STYLES } from '@/theme/typography';

import { Text, type TextProps } from './Text';

const UNIT_SIZE_RATIO = 0.6;
/** Splitting at it puts the units at the odd indexes. */
const UNIT_PATTERN = /([^\d.,+]+)/;

type FigureTextProps = Pick<TextProps, 'color' | 'maxFontSizeMultiplier' | 'role' | 'textAlign'> & {
  fontSize?: number;
  children: string;
};

/** A quantity such as "8h 53m", with large digits and small units. */
export function FigureText({
  fontSize = TEXT_STYLES.figure.fontSize,
  role,
  children,
  ...props
}: FigureTextProps) {
  return (
    <Text variant="figure" role={role} fontSize={fontSize} {...props}>
      {children.split(UNIT_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            variant="strong"
            fontSize={fontSize * UNIT_SIZE_RATIO}
            // A phone applies a nested line height to the whole line, so both must be equal.
            lineHeight={TEXT_STYLES.figure.lineHeight / UNIT_SIZE_RATIO}
            {...props}
          >
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/components/navigation/goBack';
import { useIsNarrowWindow } from '@/hooks/common/useIsNarrowWindow';
import { TEXT_STYLES } from '@/theme/typography';

import { IconButton } from './Button';
import { Column, Row, TOUCH_TARGET } from './layout';
import { Text } from './Text';

const HEADER_STYLE = { gap: '2', paddingHorizontal: '4', paddingVertical: '2' } as const;
/** Ten Japanese characters fit on one line at 320 pt, at any text size. */
const NARROW_TITLE_SIZE = 17;

export function HeaderTitle({ children }: { children: string }) {
  const fontSize = useIsNarrowWindow() ? NARROW_TITLE_SIZE : TEXT_STYLES.subtitle.fontSize;
  return (
    <Text
      variant="subtitle"
      fontSize={fontSize}
      role="heading"
      textAlign="center"
      numberOfLines={2}
      maxFontSizeMultiplier={1.1}
    >
      {children}
    </Text>
  );
}

interface StackHeaderProps {
  title?: string;
  /** `close` for a screen that interrupts a flow, `back` for one that continues it. */
  exit?: 'back' | 'close';
  /** Replaces the title. */
  center?: ReactNode;
  trailing?: ReactNode;
}

export function StackHeader({ title, exit = 'back', center, trailing }: StackHeaderProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  return (
    <Row {...HEADER_STYLE} gap={isNarrow ? '1' : '2'}>
      <IconButton
        icon={exit === 'back' ? 'chevron-left' : 'close'}
        label={t(`common.${exit}`)}
        onPress={goBack}
      />
      <Column flex={1}>{title ? <HeaderTitle>{title}</HeaderTitle> : center}</Column>
      <Column minWidth={TOUCH_TARGET}>{trailing}</Column>
    </Row>
  );
}

/** The header of a tab: a large title or custom content, with actions on the right. */
export function TabHeader({ title, children }: { title: ReactNode; children?: ReactNode }) {
  const variant = useIsNarrowWindow() ? 'subtitle' : 'title';
  return (
    <Row {...HEADER_STYLE} minHeight={60} flexWrap="wrap">
      {typeof title === 'string' ? (
        <Text variant={variant} role="heading" flexGrow={1} maxFontSizeMultiplier={1.1}>
          {title}
        </Text>
      ) : (
        <Column flex={1}>{title}</Column>
      )}
      {children}
    </Row>
  );
}

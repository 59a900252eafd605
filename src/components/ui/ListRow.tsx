import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { Icon } from './Icon';
import { Card, Column, Divider, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ROW_STYLE = { gap: '3', minHeight: 56, paddingVertical: '2.5' } as const;

interface ListRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** A row with `onPress` shows a chevron unless it has `trailing`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ title, detail, leading, trailing, onPress }: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="muted" />)}
    </>
  );
  if (!onPress) return <Row {...ROW_STYLE}>{content}</Row>;
  return (
    <Tappable onPress={onPress} flexDirection="row" alignItems="center" {...ROW_STYLE}>
      {content}
    </Tappable>
  );
}

/** A card of a few rows with dividers between them. */
export function ListCard({ children }: { children: ReactNode }) {
  return (
    <Card paddingVertical="1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a virtualized list, drawn so that consecutive rows form a `ListCard`. */
export function ListCardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const topRadius = isFirst ? 'card' : 0;
  const bottomRadius = isLast ? 'card' : 0;
  return (
    <Column
      paddingHorizontal="4"
      backgroundColor="surface"
      borderColor="border"
      borderLeftWidth={1}
      borderRightWidth={1}
      borderTopWidth={isFirst ? 1 : 0}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
    >
      {children}
      {!isLast && <Divider />}
    </Column>
  );
}

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text variant="heading" role="heading" marginTop="2">
      {children}
    </Text>
  );
}

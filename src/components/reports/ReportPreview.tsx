import { useTranslation } from 'react-i18next';

import { ENTRY_BADGES } from '@/components/log/entryAppearance';
import {
  Card,
  Column,
  FigureText,
  Icon,
  IconBadge,
  ListCard,
  ListRow,
  Row,
  SectionHeading,
  Text,
} from '@/components/ui';
import type { Figure } from '@/domain/reports/days';
import type { DocumentText } from '@/domain/reports/documentText';
import type { Report } from '@/domain/reports/report';

import { RhythmChart } from './RhythmChart';

function FigureTile({ figure: { type, label, value, details } }: { figure: Figure }) {
  const { t } = useTranslation();
  const { name, tone } = ENTRY_BADGES[type];
  return (
    <Column
      accessible
      aria-label={`${label}: ${[value ?? t('report.notLogged'), ...details].join(', ')}`}
      flexGrow={1}
      flexBasis="45%"
      gap="0.5"
      paddingHorizontal="2.5"
      paddingVertical="3"
      borderRadius="control"
      backgroundColor={`${tone}-tint`}
    >
      <Row gap="1">
        <Icon name={name} color={tone} size={16} />
        <Text variant="detailMedium" color={tone} flexShrink={1}>
          {label}
        </Text>
      </Row>
      <FigureText maxFontSizeMultiplier={1}>{value ?? '–'}</FigureText>
      {details.map((detail) => (
        <Text key={detail} variant="label">
          {detail}
        </Text>
      ))}
    </Column>
  );
}

export function ReportPreview({ report, text }: { report: Report; text: DocumentText }) {
  const { t } = useTranslation();
  // The note explains either the averages or the dash of a missing figure.
  const isNoteNeeded = report.days.length > 1 || text.figures.some(({ value }) => value === null);
  return (
    <>
      <Card testID="report-preview" gap="3">
        <Text variant="heading" role="heading">
          {text.labels.figures}
        </Text>
        <Row flexWrap="wrap" alignItems="stretch" gap="2">
          {text.figures.map((figure) => (
            <FigureTile key={figure.type} figure={figure} />
          ))}
        </Row>
        {isNoteNeeded && (
          <Text variant="label" color="muted">
            {text.figuresNote}
          </Text>
        )}
        <Text variant="heading" role="heading">
          {text.labels.rhythm}
        </Text>
        <RhythmChart days={report.days} />
      </Card>
      {report.sections.length > 0 && (
        <>
          <SectionHeading>{t('report.contents')}</SectionHeading>
          <ListCard>
            {report.sections.map(({ name, type, entries }) => (
              <ListRow
                key={name}
                title={text.labels[name]}
                leading={<IconBadge {...ENTRY_BADGES[type]} size={34} />}
                detail={t('report.entryCount', { count: entries.length })}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

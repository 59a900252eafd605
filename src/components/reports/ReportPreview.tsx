import { useTranslation } from 'react-i18next';

import { DayStrip, HourAxis, StripBar, StripDot } from '@/components/log/DayStrip';
import { ENTRY_BADGES } from '@/components/log/entryAppearance';
import {
  Card,
  Column,
  Icon,
  IconBadge,
  ListCard,
  ListRow,
  Row,
  SectionHeading,
  Text,
} from '@/components/ui';
import { isFeed } from '@/domain/log/day';
import type { Figure, ReportDay } from '@/domain/reports/days';
import type { DocumentText } from '@/domain/reports/documentText';
import type { Report } from '@/domain/reports/report';

/** With more days, the strips are too thin for the feeds' dots. */
const MAX_DETAILED_DAY_COUNT = 7;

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
      <Text variant="figure" fontSize={17} maxFontSizeMultiplier={1.15}>
        {value ?? '–'}
      </Text>
      {details.map((detail) => (
        <Text key={detail} variant="label">
          {detail}
        </Text>
      ))}
    </Column>
  );
}

function RhythmStrips({ days }: { days: ReportDay[] }) {
  const isDetailed = days.length <= MAX_DETAILED_DAY_COUNT;
  return (
    <Column aria-hidden gap={isDetailed ? 4 : 2}>
      {days.map(({ date, range, entries, sleepRanges }) => (
        <DayStrip key={date} height={isDetailed ? 15 : 4}>
          {sleepRanges.map((sleep) => (
            <StripBar key={sleep.startAt} day={range} range={sleep} color="nap" />
          ))}
          {isDetailed &&
            entries
              .filter(isFeed)
              .map(({ id, type, startAt }) => (
                <StripDot key={id} day={range} instant={startAt} color={ENTRY_BADGES[type].tone} />
              ))}
        </DayStrip>
      ))}
      <HourAxis />
    </Column>
  );
}

export function ReportPreview({ report, text }: { report: Report; text: DocumentText }) {
  const { t } = useTranslation();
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
        <Text variant="label" color="muted">
          {text.figuresNote}
        </Text>
        <Text variant="heading" role="heading">
          {text.labels.rhythm}
        </Text>
        <RhythmStrips days={report.days} />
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
                trailing={
                  <Text variant="detailMedium" color="muted">
                    {t('report.entryCount', { count: entries.length })}
                  </Text>
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/context/LanguageProvider';
import type { Child } from '@/domain/children/schemas';
import type { DocumentText } from '@/domain/reports/documentText';
import type { Report } from '@/domain/reports/report';
import { addCalendarDays, getLocalDate } from '@/domain/time/calendar';
import { useChildText } from '@/hooks/children/useChildText';
import { useDurationText } from '@/hooks/common/useDurationText';
import { useFormat } from '@/hooks/common/useFormat';
import { useGrowthText } from '@/hooks/growth/useGrowthText';
import { useLastWeight } from '@/hooks/log/useLogEntries';

import { useEntriesText } from './useEntriesText';
import { useFigureText } from './useFigureText';

/** A report's text in the app's language, for the preview and for the document. */
export function useReportText(child: Child) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatDate } = useFormat();
  const { formatDuration } = useDurationText();
  const { getChildName, getDateText } = useChildText();
  const { formatAgeOn, formatValue } = useGrowthText();
  const { describeForReader } = useEntriesText();
  const { describeFigures } = useFigureText();
  const lastWeight = useLastWeight(child.id);

  function getPeriodText(lastDate: string, dayCount: number): string {
    if (dayCount === 1) return formatDate(lastDate, 'full');
    return t('report.periodRange', {
      firstDate: formatDate(addCalendarDays(lastDate, 1 - dayCount), 'full'),
      lastDate: formatDate(lastDate, 'full'),
    });
  }

  function getCoverageText({ days }: Report): string {
    const loggedDayCount = days.filter(({ isLogged }) => isLogged).length;
    return t('report.coverage', { loggedDayCount, dayCount: days.length });
  }

  function getFiguresHeading({ days, lastDate, createdAt }: Report): string {
    if (days.length > 1) return t('report.averages');
    if (lastDate < getLocalDate(createdAt)) return t('report.totals');
    return t('report.totalsSoFar', { time: formatDate(createdAt, 'time') });
  }

  function getLabels(report: Report): DocumentText['labels'] {
    return {
      ...t('report.sections', { returnObjects: true }),
      figures: getFiguresHeading(report),
      rhythm: t('report.rhythm'),
      date: t('report.date'),
      sleep: t('log.totals.sleep'),
      feeds: t('log.totals.feeds'),
      milk: t('report.milkColumn'),
      wet: t('log.diaperKinds.wet'),
      dirty: t('log.diaperKinds.dirty'),
      temperature: t('report.temperatureColumn'),
      average: t('report.average'),
      notLogged: t('report.notLogged'),
      soFar: t('report.soFar', { time: formatDate(report.createdAt, 'time') }),
      fromDayBefore: t('log.fromDayBefore'),
    };
  }

  /** A doctor asks for the weight, so the last one is given even if it precedes the period. */
  function getFacts({ createdAt, lastDate, days }: Report): DocumentText['facts'] {
    const today = getLocalDate(createdAt);
    const facts = [
      { label: t('report.period'), value: getPeriodText(lastDate, days.length) },
      {
        label: t('report.ageOn', { date: formatDate(today, 'monthDay') }),
        value: formatAgeOn(child.birthDate ?? today, today),
      },
    ];
    if (!lastWeight?.weightKg) return facts;
    const label = t('report.weightOn', { date: formatDate(lastWeight.startAt, 'full') });
    return [...facts, { label, value: formatValue('weight', lastWeight.weightKg) }];
  }

  function getDocumentText(report: Report, isConnected: boolean): DocumentText {
    const { createdAt, days } = report;
    const sexText = child.sex === 'unset' ? [] : [t(`children.sexes.${child.sex}`)];
    return {
      language,
      title: t('report.documentTitle'),
      childName: getChildName(child),
      childDetail: [getDateText(child), ...sexText].join(t('report.separator')),
      facts: getFacts(report),
      warnings: [
        ...(isConnected ? [] : [t('report.unsyncedNote')]),
        ...(report.hasOverdueSleep ? [t('report.openSleepNote')] : []),
      ],
      figures: describeFigures(report.totals, report.maxTemperatureC),
      figuresNote:
        days.length > 1
          ? t('report.averageNote', { coverage: getCoverageText(report) })
          : t('report.dashNote'),
      source: t('report.createdAt', {
        date: formatDate(createdAt, 'full'),
        time: formatDate(createdAt, 'time'),
      }),
      labels: getLabels(report),
      formatDay: (instant) => formatDate(instant, 'weekdayMonthDay'),
      formatTime: (instant) => formatDate(instant, 'time'),
      formatDuration,
      describeEntry: describeForReader,
    };
  }

  return { getPeriodText, getDocumentText };
}

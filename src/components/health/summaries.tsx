import { useTranslation } from 'react-i18next';

import { Badge, Card, Column, FigureText, Row, Text } from '@/components/ui';
import { formatTemperatureC } from '@/domain/log/amounts';
import { listNameUsages } from '@/domain/log/names';
import type { LogEntry } from '@/domain/log/schemas';
import { DAY_MS, MINUTE_MS } from '@/domain/time/durations';
import { useNow } from '@/hooks/common/useClock';
import { useDurationText } from '@/hooks/common/useDurationText';

const MAX_MEDICINE_COUNT = 5;

interface SummaryProps {
  /** Oldest first. */
  entries: LogEntry[];
}

function Reading({ label, entry }: { label: string; entry: LogEntry | undefined }) {
  const { t } = useTranslation();
  const { formatAgo } = useDurationText();
  const now = useNow(MINUTE_MS);
  if (!entry?.temperatureC) return null;
  return (
    <Column accessible flex={1} gap="0.5">
      <Text variant="detailMedium" color="muted">
        {label}
      </Text>
      <FigureText color="breast" maxFontSizeMultiplier={1.3}>
        {t('log.celsius', { temperatureC: formatTemperatureC(entry.temperatureC) })}
      </FigureText>
      <Text variant="detail" color="muted">
        {formatAgo(now - entry.startAt)}
      </Text>
    </Column>
  );
}

export function TemperatureSummary({ entries }: SummaryProps) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const readings = entries.filter(({ temperatureC }) => temperatureC !== null);
  const highestReading = readings
    .filter(({ startAt }) => now - startAt <= DAY_MS)
    .sort((first, second) => Number(first.temperatureC) - Number(second.temperatureC))
    .at(-1);
  if (readings.length === 0) return null;
  return (
    <Card flexDirection="row" gap="3">
      <Reading label={t('health.temperature.latest')} entry={readings.at(-1)} />
      <Reading label={t('health.temperature.highest')} entry={highestReading} />
    </Card>
  );
}

export function MedicineSummary({ entries }: SummaryProps) {
  const { t } = useTranslation();
  const { formatAgo } = useDurationText();
  const now = useNow(MINUTE_MS);
  const usages = listNameUsages(entries).slice(0, MAX_MEDICINE_COUNT);
  if (usages.length === 0) return null;
  return (
    <Card gap="2">
      <Text variant="detailMedium" color="muted" role="heading">
        {t('health.medicine.lastGiven')}
      </Text>
      {usages.map(({ name, latestEntry }) => (
        <Row key={name} accessible gap="3">
          <Text flex={1}>{name}</Text>
          <Text variant="strong" color="milk">
            {formatAgo(now - latestEntry.startAt)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

export function VaccinationSummary({ entries }: SummaryProps) {
  const { t } = useTranslation();
  const usages = listNameUsages(entries);
  if (usages.length === 0) return null;
  return (
    <Card gap="2">
      <Text variant="detailMedium" color="muted" role="heading">
        {t('health.vaccination.doses')}
      </Text>
      <Row flexWrap="wrap" gap="1.5">
        {usages.map(({ name, entryCount }) => (
          <Column key={name} maxWidth="100%">
            <Badge tone="bath" label={t('health.vaccination.doseCount', { name, entryCount })} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

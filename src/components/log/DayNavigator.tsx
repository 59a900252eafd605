import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Icon, IconButton, Row, Tappable, Text } from '@/components/ui';
import { useServices } from '@/context/RuntimeProvider';
import { addCalendarDays, getLocalDate, getLocalDayStart } from '@/domain/time/calendar';
import { useFormat } from '@/hooks/common/useFormat';

interface DayNavigatorProps {
  date: string;
  today: string;
  onChange(date: string): void;
}

export function DayNavigator({ date, today, onChange }: DayNavigatorProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { formatDate } = useFormat();
  const [isPicking, setIsPicking] = useState(false);
  const previousDate = addCalendarDays(date, -1);
  const nextDate = addCalendarDays(date, 1);

  function getTitle(): string {
    if (date === today) return t('log.todayDate', { date: formatDate(date, 'monthDay') });
    if (nextDate === today) return t('log.yesterdayDate', { date: formatDate(date, 'monthDay') });
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full');
  }

  return (
    <Row marginHorizontal={-12}>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('log.previousDay')}
        onPress={() => onChange(previousDate)}
      />
      <Tappable
        label={`${getTitle()}, ${t('log.jumpToDate')}`}
        onPress={() => setIsPicking(true)}
        flex={1}
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        minHeight={44}
      >
        <Text variant="strong" flexShrink={1} textAlign="center">
          {getTitle()}
        </Text>
        <Icon name="menu-down" color="muted" size={20} />
      </Tappable>
      {nextDate < today && <Chip label={t('log.today')} onPress={() => onChange(today)} />}
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('log.nextDay')}
        isDisabled={date === today}
        onPress={() => onChange(nextDate)}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          title={t('log.jumpToDate')}
          value={new Date(getLocalDayStart(date))}
          maximumDate={new Date(getLocalDayStart(today))}
          onConfirm={(pickedDate) => {
            setIsPicking(false);
            onChange(getLocalDate(pickedDate));
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}

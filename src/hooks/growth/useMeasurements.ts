import { useMemo } from 'react';

import type { Child } from '@/domain/children/schemas';
import { listMeasurements, type MeasureType } from '@/domain/growth/measurements';
import { useEntriesOfType } from '@/hooks/log/useLogEntries';

/** All of a child's weights or heights, oldest first. Incomplete unless `status` is `ready`. */
export function useMeasurements({ id, birthDate }: Child, type: MeasureType) {
  const { entries, status, retry } = useEntriesOfType(id, type);
  const measurements = useMemo(
    () => (birthDate ? listMeasurements(entries, type, birthDate) : []),
    [entries, type, birthDate],
  );
  return { measurements, status, retry };
}

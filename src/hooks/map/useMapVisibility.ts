import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/context/RuntimeProvider';
import { SECOND_MS } from '@/domain/time/durations';
import { useAction } from '@/hooks/common/useAction';
import { useToast } from '@/hooks/common/useToast';
import { useProfileUpdate } from '@/hooks/settings/useProfileUpdate';
import { locateCell, type LocationProblem } from '@/services/map';
import { refreshQueries } from '@/services/queryCache';
import { DEVICE_OWNER } from '@/services/storage';

import { MAP_COUNTS_QUERY_KEY } from './useMapCounts';
import { MAP_CELL_QUERY_KEY } from './useMapOrigin';

/** A trigger on the server changes the published counts a moment after the visibility. */
const PUBLICATION_DELAY_MS = 3 * SECOND_MS;

function useConfirmation(message: string): () => void {
  const { services, queryClient } = useRuntime();
  const { showSuccess } = useToast();
  return () => {
    showSuccess(message);
    services.clock.scheduleTimeout(
      () => void refreshQueries(queryClient, [DEVICE_OWNER, MAP_COUNTS_QUERY_KEY]),
      PUBLICATION_DELAY_MS,
    );
  };
}

export function useOptIn(uid: string, onOptedIn: () => void) {
  const { t } = useTranslation();
  const { services, mapPresence, queryClient } = useRuntime();
  const confirmChange = useConfirmation(t('map.optedInToast'));
  const [locationProblem, setLocationProblem] = useState<LocationProblem | null>(null);

  const action = useAction(
    async () => {
      const result = await locateCell(services, { canPrompt: true });
      setLocationProblem(result.problem);
      if (result.cellId === null) return;
      await mapPresence.optIn(uid, result.cellId);
      queryClient.setQueriesData({ queryKey: MAP_CELL_QUERY_KEY }, result);
      confirmChange();
      onOptedIn();
    },
    { offlineText: t('settings.connectToChange') },
  );
  return { ...action, locationProblem };
}

export function useOptOut(uid: string) {
  const { t } = useTranslation();
  const update = useProfileUpdate(uid, useConfirmation(t('map.optedOut')));
  return { ...update, run: () => update.run({ mapVisible: false }) };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useRuntime } from '@/context/RuntimeProvider';
import { findCapital } from '@/domain/map/capitals';
import { getMeshCenter } from '@/domain/map/mesh';
import type { Coordinates } from '@/domain/map/schemas';
import { useProfile } from '@/hooks/auth/useSession';
import { locateCell } from '@/services/map';

export const MAP_CELL_QUERY_KEY = ['mapCell'];

/**
 * Where the map opens: the device's cell, else the member's prefecture, else null. A member is
 * asked for the location at once and a guest only by `locate`. The query runs again on return
 * from the system settings.
 */
export function useMapOrigin() {
  const { services, mapPresence } = useRuntime();
  const profile = useProfile();
  const { data, refetch } = useQuery({
    queryKey: MAP_CELL_QUERY_KEY,
    queryFn: () => locateCell(services, { canPrompt: true }),
    enabled: (query) => profile !== null || query.state.data !== undefined,
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });
  const cellId = data?.cellId;
  const prefecture = profile?.prefecture;

  useEffect(() => {
    if (cellId) void mapPresence.refresh();
  }, [cellId, mapPresence]);

  const origin = useMemo((): Coordinates | null => {
    if (cellId) return getMeshCenter(cellId);
    return (prefecture && findCapital(prefecture)) || null;
  }, [cellId, prefecture]);

  return {
    origin,
    ownPosition: cellId && profile?.mapVisible ? origin : null,
    problem: data?.problem ?? null,
    locate: () => void refetch(),
  };
}

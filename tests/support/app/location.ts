import type { Coordinates } from '@/domain/map/schemas';
import type { PermissionState } from '@/services/types';

const TOKYO_STATION = { latitude: 35.6812, longitude: 139.7671 };

/** An undetermined permission becomes granted when the app asks. */
export function createTestLocation(
  initialPermission: PermissionState,
  position: Coordinates = TOKYO_STATION,
) {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    }),
    getPosition: jest.fn(async () => position),
  };
}

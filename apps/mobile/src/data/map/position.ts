import { isNearCampus } from '@campus/domain/campus';
import type { Coordinates } from '@campus/domain/geography';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { DeviceLocation, PositionResult } from '../../platform/location/location';
import { useServices } from '../app-context-hooks';

// Queries under this prefix run again whenever the app returns to the foreground.
const POSITION_QUERY_KEY = ['permissions', 'position'];

export type CampusPosition = PositionResult | { kind: 'far_from_campus' };

type PositionState = {
  /** Null when the position is unknown or far from the campus. */
  position: Coordinates | null;
  /** The only call that can show the permission prompt. */
  requestPosition: () => Promise<CampusPosition>;
};

async function readCampusPosition(location: DeviceLocation): Promise<CampusPosition> {
  const result = await location.getPosition();
  const isFar = result.kind === 'found' && !isNearCampus(result.coordinates);
  return isFar ? { kind: 'far_from_campus' } : result;
}

export function usePosition(): PositionState {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: async () =>
      (await location.getPermission()) === 'granted' ? readCampusPosition(location) : null,
  });

  return {
    position: data?.kind === 'found' ? data.coordinates : null,
    async requestPosition() {
      const result = await readCampusPosition(location);
      queryClient.setQueryData(POSITION_QUERY_KEY, result);
      return result;
    },
  };
}

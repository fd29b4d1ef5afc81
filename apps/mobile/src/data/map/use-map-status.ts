import { useEffect, useState } from 'react';

import { useServices } from '../app-context-hooks';

export type MapStatus = { hasFailed: boolean; reportFailure: () => void; retry: () => void };

/** The caller unmounts the map while `hasFailed` is true. Reconnecting retries by itself. */
export function useMapStatus(): MapStatus {
  const { network } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () =>
      network.subscribe((isOnline) => {
        if (isOnline) setHasFailed(false);
      }),
    [network],
  );

  return { hasFailed, reportFailure: () => setHasFailed(true), retry: () => setHasFailed(false) };
}

import { useEffect, useState } from 'react';

import { useServices } from '@/store/StoreProvider';

/** Returns true until the network monitor reports otherwise. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [checkedValue, setCheckedValue] = useState(true);
  // An event is newer than the initial check, whichever arrives first.
  const [eventValue, setEventValue] = useState<boolean>();

  useEffect(() => {
    void network.checkIsOnline().then(setCheckedValue);
    return network.subscribeToConnectivity(setEventValue);
  }, [network]);

  return eventValue ?? checkedValue;
}

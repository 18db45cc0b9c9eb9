import { useEffect, useState } from 'react';

import { INITIAL_CALL_STATE } from '../services/callRoom';
import { useAccountScope, useServices } from './useScope';

/** `state` is null until `joinCall`. The call is left when the caller unmounts. */
export function useCall(roomId) {
  const { callRoom } = useServices();
  const { socket, queryClient } = useAccountScope();
  const [controls, setControls] = useState(null);
  const [state, setState] = useState(null);
  const hasEnded = state?.status === 'ended';

  useEffect(() => () => controls?.leave(), [controls]);

  useEffect(() => {
    if (hasEnded) queryClient.invalidateQueries({ queryKey: ['bookings'] });
  }, [hasEnded, queryClient]);

  function joinCall() {
    setState(INITIAL_CALL_STATE);
    setControls(callRoom.join({ socket, roomId, onChange: setState }));
  }

  return { state, controls, joinCall };
}

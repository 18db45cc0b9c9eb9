import { View } from 'react-native';

import { INITIAL_CALL_STATE } from '../../src/services/callRoom';

const END_REASONS = ['no_show', 'finished'];

function MediaView({ style }) {
  return <View style={[style, { backgroundColor: 'slategray' }]} />;
}

/** A `CallRoom` with no media and no peer. It goes to the status or end reason `getOutcome()`. */
export function createFakeCallRoom(getOutcome) {
  function joinRoom({ onChange }) {
    let state = INITIAL_CALL_STATE;
    function updateState(changes) {
      state = { ...state, ...changes };
      onChange(state);
    }

    const outcome = getOutcome();
    updateState(
      END_REASONS.includes(outcome) ? { status: 'ended', endReason: outcome } : { status: outcome },
    );
    return {
      setMuted: (isMuted) => updateState({ isMuted }),
      setCamera: async (facingMode) => updateState({ facingMode, cameraStream: facingMode && {} }),
      leave() {
        if (!['ended', 'denied'].includes(state.status))
          updateState({ status: 'ended', endReason: 'left' });
      },
    };
  }

  return { MediaView, join: joinRoom };
}

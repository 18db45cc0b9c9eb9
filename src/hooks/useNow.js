import { useSyncExternalStore } from 'react';

function subscribeToClock(onTick) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** Returns the time in epoch milliseconds, rounded down to `resolutionMs`. */
export function useNow(resolutionMs = 60_000) {
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}

/** Returns whether `instant` has passed, and renders again when it does. */
export function useHasPassed(instant) {
  return useSyncExternalStore(subscribeToClock, () => Date.parse(instant) <= Date.now());
}

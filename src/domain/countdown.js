import { DAY_MS, HOUR_MS } from './athensTime.js';

/** Returns the whole days and hours from `now` to `target`, or null once `target` has passed. */
export function computeCountdown(target, now) {
  const remainingMs = new Date(target) - now;
  if (remainingMs <= 0) return null;
  return {
    days: Math.floor(remainingMs / DAY_MS),
    hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
  };
}

/** Formats the time from `now` to `target` as m:ss. */
export function formatTimeLeft(target, now) {
  const seconds = Math.max(0, Math.floor((new Date(target) - now) / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

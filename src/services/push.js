/**
 * @typedef {object} Push
 * @property {() => Promise<'granted' | 'denied' | 'unavailable'>} requestPermission Prompts the
 *   user only the first time.
 * @property {() => Promise<string | null>} getToken The token that the push gateway delivers to.
 * @property {(deadline: {id: string, title: string, dueAt: string}) => Promise<boolean>} schedule
 *   Reports a saved deadline to the device, and returns whether the device accepted it. The server
 *   sends the reminders either way.
 */

/** @type {Push} */
export const unavailablePush = {
  requestPermission: async () => 'unavailable',
  getToken: async () => null,
  schedule: async () => false,
};

/** A `Push` that records its calls in `calls`. */
export function createFakePush(getPermission) {
  const calls = [];
  const isGranted = () => getPermission() === 'granted';
  return {
    calls,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      return getPermission();
    },
    async getToken() {
      calls.push({ method: 'getToken' });
      return isGranted() ? 'fake-push-token' : null;
    },
    async schedule(deadline) {
      calls.push({ method: 'schedule', deadline });
      return isGranted();
    },
  };
}

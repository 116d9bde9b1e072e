/** `now` is for dates. `monotonic` is for durations, since it does not jump when the phone's time is set. */
export const createDeviceClock = () => ({
  now: () => Date.now(),
  monotonic: () => performance.now(),
  zone: () => 'system',
});

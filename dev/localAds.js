/** Stands in for an ad service: no banner, and a rewarded ad that is over at once. */
export const createLocalAds = () => ({
  showBanner: async () => null,
  loadRewarded: async () => {},
  showRewarded: async () => true,
});

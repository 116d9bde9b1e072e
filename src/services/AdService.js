/*
 * An ad service has three calls, any of which may reject:
 *   showBanner(placement)  gives an element to show, or null
 *   loadRewarded()         resolves when a rewarded ad is ready
 *   showRewarded()         gives `granted`: whether it was watched to the end
 * With no service (null) the app has no ad space and offers no ad.
 */

export const loadBanner = async (ads, placement) => {
  try {
    return await ads.showBanner(placement);
  } catch {
    return null;
  }
};

/** An ad that fails is no fault of the candidate's, so the reward is granted all the same. */
export const watchRewarded = async (ads) => {
  try {
    await ads.loadRewarded();
    return { granted: Boolean(await ads.showRewarded()), failed: false };
  } catch {
    return { granted: true, failed: true };
  }
};

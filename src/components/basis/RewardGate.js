import { useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import basisStrings from '../../locales/basis';
import { watchRewarded } from '../../services/AdService';
import Button from '../common/Button';

/**
 * Offers its children for a rewarded ad, if there is a `rewardId` and an ad service. Otherwise it just
 * shows them.
 */
const RewardGate = ({ rewardId, children }) => {
  const { services, notices, scratch } = useApp();
  const t = useStrings(basisStrings);
  const isGranted = useStore(scratch, (state) => state.grantedReward === rewardId);
  const [isWatching, setWatching] = useState(false);
  if (!rewardId || !services.ads || isGranted) return children;

  const handleWatch = async () => {
    setWatching(true);
    const { granted, failed } = await watchRewarded(services.ads);
    if (failed) notices.getState().showToast(t.adFailed);
    if (granted) scratch.setState({ grantedReward: rewardId });
    setWatching(false);
  };

  return (
    <Button
      variant="parchment"
      icon="play"
      label={t.watchAd}
      disabled={isWatching}
      onPress={handleWatch}
      testID="watch-ad"
    />
  );
};

export default RewardGate;

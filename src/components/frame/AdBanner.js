import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { loadBanner } from '../../services/AdService';
import layout from '../../styles/layout';

/** Takes up no room unless an ad has loaded. */
const AdBanner = ({ placement }) => {
  const { ads } = useApp().services;
  const [banner, setBanner] = useState(null);

  useEffect(() => {
    if (ads) loadBanner(ads, placement).then(setBanner);
  }, [ads, placement]);

  return banner ? (
    <View style={layout.column} testID="ad-banner">
      {banner}
    </View>
  ) : null;
};

export default AdBanner;

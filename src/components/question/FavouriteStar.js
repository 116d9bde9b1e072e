import { memo } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { useScreenStore } from '../../hooks/useScreenStore';
import sessionStrings from '../../locales/session';
import IconToggle from '../common/IconToggle';

const FavouriteStar = ({ questionId, testID = 'favourite' }) => {
  const { progress } = useApp();
  const t = useStrings(sessionStrings);
  const isOn = useScreenStore(progress, ({ favourites }) => questionId in favourites);
  return (
    <IconToggle
      icon="star"
      label={t.favourite}
      isOn={isOn}
      onPress={() => progress.getState().toggleFavourite(questionId)}
      testID={testID}
    />
  );
};

export default memo(FavouriteStar);

import { memo } from 'react';
import { OPTION_LETTERS } from '../../constants/exam';
import { useStrings } from '../../contexts/AppearanceContext';
import sessionStrings from '../../locales/session';
import IconButton from '../common/IconButton';

const StrikeButton = ({ index, isStruck, onStrike, style }) => {
  const t = useStrings(sessionStrings);
  const letter = OPTION_LETTERS[index];
  return (
    <IconButton
      role="checkbox"
      aria-checked={isStruck}
      icon="strike"
      label={t.strike(letter)}
      color={isStruck ? 'primary' : 'border'}
      onPress={() => onStrike(index)}
      style={style}
      testID={`strike-${letter}`}
    />
  );
};

export default memo(StrikeButton);

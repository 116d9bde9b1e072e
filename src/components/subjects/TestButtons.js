import { PRACTICE_SIZES } from '../../constants/study';
import { useStrings } from '../../contexts/AppearanceContext';
import { useStartSession } from '../../hooks/useStartSession';
import practiceStrings from '../../locales/practice';
import Button from '../common/Button';

const TestButtons = ({ scope }) => {
  const t = useStrings(practiceStrings);
  const start = useStartSession();
  return PRACTICE_SIZES.map((size, index) => (
    <Button
      key={size}
      variant={index === 0 ? 'primary' : 'outline'}
      label={t.test(size)}
      onPress={() => start('practice', { ...scope, size })}
      testID={`start-practice-${size}`}
    />
  ));
};

export default TestButtons;

import { useStrings } from '../../contexts/AppearanceContext';
import { useKeys } from '../../hooks/useKeys';
import sessionStrings from '../../locales/session';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE } from '../../styles/theme';
import Button from '../common/Button';
import IconButton from '../common/IconButton';

const ARROW_STEPS = { ArrowLeft: -1, ArrowRight: 1 };

/** Previous and next through `indexes`, around `children`. On the last question, next gives way to `endLabel`. */
const StepButtons = ({ indexes, place, onGo, endLabel, onEnd, children }) => {
  const styles = useStyles();
  const t = useStrings(sessionStrings);
  useKeys((key) => {
    const index = indexes[place + ARROW_STEPS[key]];
    if (index !== undefined) onGo(index);
  });

  const forward =
    place < indexes.length - 1
      ? {
          label: t.next,
          iconAfter: 'right',
          onPress: () => onGo(indexes[place + 1]),
          testID: 'next-question',
        }
      : { label: endLabel, onPress: onEnd, testID: 'last-step' };
  return (
    <>
      <IconButton
        icon="left"
        label={t.previous}
        color="text"
        disabled={place === 0}
        onPress={() => onGo(indexes[place - 1])}
        style={styles.previous}
        testID="previous-question"
      />
      {children}
      <Button isInBar style={layout.fill} {...forward} />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  previous: {
    width: SIZE.button,
    height: SIZE.button,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));

export default StepButtons;

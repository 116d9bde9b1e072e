import { memo } from 'react';
import { View } from 'react-native';
import { OPTION_LETTERS } from '../../constants/exam';
import { useStrings } from '../../contexts/AppearanceContext';
import sessionStrings from '../../locales/session';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import StrikeButton from './StrikeButton';

const LETTER_DISC = 28;
const VERDICT_COLORS = { correct: 'success', wrong: 'danger' };

/** Once the answer is revealed, the key and a wrong choice have a `verdict`, and each wrong option a `reason`. */
const Option = ({
  index,
  text,
  isChosen,
  isStruck,
  isStacked,
  isExplained,
  verdict,
  reason,
  onChoose,
  onStrike,
}) => {
  const styles = useStyles();
  const t = useStrings(sessionStrings);
  const letter = OPTION_LETTERS[index];
  const tone = verdict ?? (isChosen ? 'chosen' : 'plain');
  const correctLabel = isChosen ? t.yourRightAnswer : t.rightAnswer;

  return (
    <View style={[styles.option, styles[tone]]}>
      <Touchable
        role="radio"
        aria-checked={isChosen}
        onPress={() => onChoose(index)}
        style={[styles.choice, !isStacked && layout.even]}
        testID={`option-${letter}`}
      >
        <View style={[layout.centre, styles.disc, styles[`${tone}Disc`]]}>
          <AppText variant="barLabel" color={tone === 'plain' ? 'muted' : 'onPrimary'}>
            {letter}
          </AppText>
        </View>
        <View style={[styles.words, !isStacked && layout.fill]}>
          <AppText color={isStruck ? 'muted' : 'text'} style={isStruck && styles.struck} isTurkish>
            {text}
          </AppText>
          {isExplained && verdict && (
            <View style={layout.tightRow}>
              <Icon name={verdict} color={VERDICT_COLORS[verdict]} size={SIZE.smallIcon} />
              <AppText variant="label" color={VERDICT_COLORS[verdict]} style={layout.fill}>
                {verdict === 'wrong' ? t.yourWrongAnswer : correctLabel}
              </AppText>
            </View>
          )}
          {isExplained && reason && (
            <AppText variant="small" color="muted" isTurkish>
              {reason}
            </AppText>
          )}
        </View>
      </Touchable>
      {onStrike && (
        <StrikeButton
          index={index}
          isStruck={isStruck}
          onStrike={onStrike}
          style={isStacked && styles.cornered}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => {
  const filled = (color) => ({ backgroundColor: color, borderColor: color });
  return {
    option: { flexDirection: 'row', borderRadius: RADIUS.card, borderWidth: 1.5 },
    plain: { borderColor: colors.divider, backgroundColor: colors.surface },
    chosen: { borderColor: colors.primary, backgroundColor: colors.raised },
    correct: { borderColor: colors.success, backgroundColor: colors.successTint },
    wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
    choice: { flex: 1, gap: SPACE.md, padding: SPACE.md },
    cornered: { position: 'absolute', top: SPACE.xs, right: 0 },
    words: { gap: SPACE.sm, paddingTop: 2 },
    struck: { textDecorationLine: 'line-through' },
    disc: { width: LETTER_DISC, height: LETTER_DISC, borderRadius: RADIUS.round, borderWidth: 1 },
    plainDisc: { borderColor: colors.border },
    chosenDisc: filled(colors.primary),
    correctDisc: filled(colors.success),
    wrongDisc: filled(colors.danger),
  };
});

export default memo(Option);

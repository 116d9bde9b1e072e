import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import cardStrings from '../../locales/cards';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';

const Periods = ({ card }) => {
  const styles = useStyles();
  const t = useStrings(cardStrings);
  return (
    <View style={styles.periods}>
      {card.periods.map((period, index) => (
        <View key={index} style={styles.marked}>
          <AppText variant="display" color="ink" style={layout.centreText}>
            {t.period(period)}
          </AppText>
          <AppText
            variant="small"
            color="citation"
            style={layout.centreText}
          >{`${t.startsAt}: ${period.from}`}</AppText>
        </View>
      ))}
      {card.note && (
        <AppText color="ink" style={layout.centreText} isTurkish>
          {card.note}
        </AppText>
      )}
    </View>
  );
};

const Lines = ({ title, lines }) => {
  const styles = useStyles();
  return (
    <View style={layout.tightStack}>
      <AppText variant="label" color="citation">
        {title}
      </AppText>
      {lines.map((line) => (
        <View key={line} style={styles.line}>
          <AppText variant="small" color="citation" aria-hidden>
            •
          </AppText>
          <AppText variant="small" color="ink" style={layout.fill} isTurkish>
            {line}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const Lists = ({ card }) =>
  Object.entries(useStrings(cardStrings).lists)
    .filter(([list]) => card[list].length > 0)
    .map(([list, title]) => <Lines key={list} title={title} lines={card[list]} />);

const Change = ({ card }) => {
  const styles = useStyles();
  const t = useStrings(cardStrings);
  return (
    <>
      <View style={styles.marked}>
        <Lines title={t.todaysRule} lines={Object.keys(t.lists).flatMap((list) => card[list])} />
      </View>
      {card.before && (
        <View style={layout.tightStack}>
          <AppText variant="label" color="inkDanger">
            {t.before}
          </AppText>
          <AppText variant="small" color="citation" isTurkish>
            {card.before}
          </AppText>
        </View>
      )}
    </>
  );
};

const CardBack = ({ card, repeatsFront = true }) => {
  const Body = (card.periods && Periods) ?? (card.changed ? Change : Lists);
  return (
    <>
      {repeatsFront && (
        <AppText variant="citation" color="ink" style={card.periods && layout.centreText} isTurkish>
          {card.front}
        </AppText>
      )}
      <Body card={card} />
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  marked: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.highlight },
  periods: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gutter },
  line: { flexDirection: 'row', gap: SPACE.sm },
}));

export default CardBack;

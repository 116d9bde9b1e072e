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
        <View key={index} style={styles.period}>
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

const Lists = ({ card }) => {
  const styles = useStyles();
  return Object.entries(useStrings(cardStrings).lists)
    .filter(([list]) => card[list].length > 0)
    .map(([list, title]) => (
      <View key={list} style={layout.tightStack}>
        <AppText variant="label" color="citation">
          {title}
        </AppText>
        {card[list].map((line) => (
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
    ));
};

const CardBack = ({ card }) => (
  <>
    <AppText variant="citation" color="ink" style={card.periods && layout.centreText} isTurkish>
      {card.front}
    </AppText>
    {card.periods ? <Periods card={card} /> : <Lists card={card} />}
  </>
);

const useStyles = makeStyles(({ colors }) => ({
  period: { padding: SPACE.md, borderRadius: RADIUS.card, backgroundColor: colors.highlight },
  periods: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gutter },
  line: { flexDirection: 'row', gap: SPACE.sm },
}));

export default CardBack;

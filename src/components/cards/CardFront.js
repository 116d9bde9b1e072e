import { StyleSheet, View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { useDates } from '../../hooks/useDates';
import cardStrings from '../../locales/cards';
import layout from '../../styles/layout';
import { SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import IconBadge from '../common/IconBadge';

const CardFront = ({ card }) => {
  const t = useStrings(cardStrings);
  const dates = useDates();
  return (
    <>
      <AppText variant="caption" color="muted" style={layout.centreText} isTurkish>
        {useApp().bank.topic(card.topicId).name}
      </AppText>
      <View style={[layout.centre, styles.prompt]}>
        <IconBadge name={card.subjectId} size={SIZE.header} />
        <AppText variant="heading" style={layout.centreText} isTurkish testID="card-prompt">
          {card.front}
        </AppText>
        {card.changed && (
          <AppText variant="label" color="warning" style={layout.centreText} testID="changed-on">
            {t.changedOn(dates.ofIso(card.changed))}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="primary" style={layout.centreText}>
        {t.tapToFlip}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({ prompt: { flexGrow: 1, gap: SPACE.lg } });

export default CardFront;

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { dayOfIso } from '../../domain/days';
import { useDates } from '../../hooks/useDates';
import { useSetting } from '../../hooks/useSetting';
import homeStrings from '../../locales/home';
import layout from '../../styles/layout';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import HeaderGradient from '../frame/HeaderGradient';

const Countdown = ({ today }) => {
  const navigation = useNavigation();
  const t = useStrings(homeStrings);
  const dates = useDates();
  const [examDate] = useSetting('examDate');
  const days = examDate && dayOfIso(examDate) - today;

  const wording = () => {
    if (!examDate) return [t.setDate, t.setDateHint];
    if (days < 0) return [t.datePassed, t.datePassedHint];
    return days === 0 ? [t.examToday, t.goodLuck] : [t.daysLeft(days), dates.ofIso(examDate)];
  };
  const [headline, detail] = wording();

  return (
    <Touchable onPress={() => navigation.navigate('Preferences', { sheet: 'date' })} testID="countdown">
      <HeaderGradient style={styles.hero}>
        {days > 0 ? (
          <AppText variant="hero" color="headerGold">
            {days}
          </AppText>
        ) : (
          <Icon name="calendar" color="headerGold" size={SIZE.badge} />
        )}
        <View style={[layout.fill, styles.words]}>
          <AppText variant="heading" color="onHeader">
            {headline}
          </AppText>
          <AppText variant="small" color="headerGold">
            {detail}
          </AppText>
        </View>
      </HeaderGradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.lg,
    padding: SPACE.gutter,
    borderRadius: RADIUS.tile,
  },
  words: { minWidth: '50%' },
});

export default Countdown;

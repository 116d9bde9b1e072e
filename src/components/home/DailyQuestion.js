import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { useBankItem } from '../../hooks/useBankParts';
import { useStartSession } from '../../hooks/useStartSession';
import commonStrings from '../../locales/common';
import homeStrings from '../../locales/home';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';
import StemOpening, { OPENING_LINES } from '../question/StemOpening';

const DailyQuestion = ({ questionId, answer }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const common = useStrings(commonStrings);
  const t = useStrings(homeStrings);
  const start = useStartSession();
  const [question] = useBankItem(questionId);

  const isAnswered = answer !== null;
  const handlePress = () =>
    isAnswered ? navigation.navigate('Lookup', { questionId, dailyAnswer: answer }) : start('daily');

  return (
    <Panel onPress={handlePress} testID="daily-question">
      <View style={layout.tightRow}>
        <Icon name={isAnswered ? 'check' : 'daily'} />
        <AppText variant="citation" style={layout.fill}>
          {common.modes.daily}
        </AppText>
      </View>
      <View style={styles.opening}>{question && <StemOpening question={question} />}</View>
      <AppText variant="label" color="primary">
        {isAnswered ? t.seeAgain : t.answerIt}
      </AppText>
    </Panel>
  );
};

// The text arrives a moment after Home. Its room is kept, so that nothing below it jumps.
const useStyles = makeStyles(({ type }) => ({
  opening: { minHeight: type.body.lineHeight * OPENING_LINES },
}));

export default DailyQuestion;

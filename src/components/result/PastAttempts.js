import { useNavigation } from '@react-navigation/native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { shortfall } from '../../domain/scoring';
import { useDates } from '../../hooks/useDates';
import { useScreenStore } from '../../hooks/useScreenStore';
import commonStrings from '../../locales/common';
import resultStrings from '../../locales/result';
import AppText from '../common/AppText';
import ListRow from '../common/ListRow';
import PagedRows from '../common/PagedRows';
import Section from '../common/Section';

const PastAttempts = () => {
  const navigation = useNavigation();
  const common = useStrings(commonStrings);
  const t = useStrings(resultStrings);
  const dates = useDates();
  const exams = useScreenStore(useApp().progress, (state) => state.exams);

  const renderAttempt = ({ id, correct, finishedAt }, index) => (
    <ListRow
      key={id}
      title={common.threshold(shortfall(correct))}
      detail={`${t.attempt(exams.length - index)} · ${dates.ofTime(finishedAt)}`}
      end={
        <AppText variant="title" color={shortfall(correct) === 0 ? 'success' : 'primary'}>
          {correct}
        </AppText>
      }
      onPress={() => navigation.navigate('Result', { resultId: id })}
      testID="past-attempt"
    />
  );

  return (
    <Section title={t.pastAttempts}>
      {exams.length > 0 ? (
        <PagedRows entries={[...exams].reverse()} firstPage={8} renderRow={renderAttempt} />
      ) : (
        <AppText color="muted">{t.noAttempts}</AppText>
      )}
    </Section>
  );
};

export default PastAttempts;

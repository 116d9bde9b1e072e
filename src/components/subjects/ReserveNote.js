import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { freshCount, reservedIn } from '../../domain/reserve';
import { useSetting } from '../../hooks/useSetting';
import practiceStrings from '../../locales/practice';
import AppText from '../common/AppText';
import TextLink from '../common/TextLink';

/** Tells how many of a subject's or a topic's `questions` are kept for mocks, and offers to release them. */
const ReserveNote = ({ subject, questions = subject.questions, progress }) => {
  const { setReleased } = useApp().settings.getState();
  const t = useStrings(practiceStrings);
  const [releasedSubjects] = useSetting('releasedSubjects');
  const isReleased = releasedSubjects.includes(subject.id);
  const reserved = reservedIn(subject, progress).filter((question) => questions.includes(question)).length;
  const spare = freshCount(questions, progress) - reserved;
  if (reserved === 0) return null;

  return (
    <View>
      <AppText variant="small" color="muted" aria-live="polite" testID="reserve-note">
        {isReleased ? t.released : t.reserved(reserved, spare)}
      </AppText>
      <TextLink
        icon={isReleased ? 'reserve' : 'release'}
        label={isReleased ? t.reserveAgain : t.release}
        onPress={() => setReleased(subject.id, !isReleased)}
        testID="toggle-reserve"
      />
    </View>
  );
};

export default ReserveNote;

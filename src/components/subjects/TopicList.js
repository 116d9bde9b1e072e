import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../contexts/AppearanceContext';
import { standingOn } from '../../domain/progress';
import practiceStrings from '../../locales/practice';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import StandingRow from './StandingRow';

const TopicList = ({ topics, progress }) => {
  const navigation = useNavigation();
  return (
    <Section title={useStrings(practiceStrings).topics}>
      <RowGroup>
        {topics.map(({ id, name, questions }) => (
          <StandingRow
            key={id}
            title={name}
            standing={standingOn(questions, progress)}
            onPress={() => navigation.navigate('Topic', { topicId: id })}
            testID={`topic-${id}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
};

export default TopicList;

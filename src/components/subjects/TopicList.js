import { useNavigation } from '@react-navigation/native';
import { standingOn } from '../../domain/progress';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';
import StandingRow from './StandingRow';

const TopicList = ({ title, topics, progress }) => {
  const navigation = useNavigation();
  return (
    <Section title={title}>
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

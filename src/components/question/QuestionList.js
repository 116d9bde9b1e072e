import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useBankParts } from '../../hooks/useBankParts';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import Touchable from '../common/Touchable';
import Waiting from '../common/Waiting';
import FavouriteStar from './FavouriteStar';
import StemOpening from './StemOpening';

/** Questions by their opening lines, each with its star. A tap opens one to look at. */
const QuestionList = ({ questions, note }) => {
  const { bank } = useApp();
  const navigation = useNavigation();
  const loading = useBankParts(questions.map(({ subjectId }) => subjectId));
  if (!loading.isReady) return <Waiting {...loading} />;

  const renderQuestion = ({ item: { id, topicId } }) => (
    <Panel style={styles.entry}>
      <Touchable
        onPress={() => navigation.navigate('Lookup', { questionId: id })}
        style={styles.opening}
        testID={`listed-${id}`}
      >
        <AppText variant="caption" color="primary" numberOfLines={1} isTurkish>
          {bank.topic(topicId).name}
        </AppText>
        <StemOpening question={bank.item(id)} variant="small" />
      </Touchable>
      <View>
        <FavouriteStar questionId={id} testID={`favourite-${id}`} />
      </View>
    </Panel>
  );

  return (
    <FlatList
      data={questions}
      renderItem={renderQuestion}
      ListHeaderComponent={
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      }
      contentContainerStyle={[layout.page, layout.stack]}
    />
  );
};

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', padding: 0, gap: 0 },
  opening: { flex: 1, gap: SPACE.xs, padding: SPACE.lg, paddingRight: 0 },
});

export default QuestionList;

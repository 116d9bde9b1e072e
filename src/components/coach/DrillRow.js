import { View } from 'react-native';
import { useApp } from '../../contexts/AppContext';
import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { useStartSession } from '../../hooks/useStartSession';
import coachStrings from '../../locales/coach';
import layout from '../../styles/layout';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

/** A topic with the correct answers that it could add, as text in `gain`. A tap starts a test on it. */
const DrillRow = ({ topic: { id: topicId, subjectId, name }, gain }) => {
  const t = useStrings(coachStrings);
  const start = useStartSession();
  const end = (
    <View style={layout.centre}>
      <AppText variant="barTitle" color="primary">
        {gain}
      </AppText>
      <Icon name="drill" />
    </View>
  );
  return (
    <ListRow
      title={name}
      detail={useApp().bank.subject(subjectId).name[useLanguage()]}
      end={end}
      aria-label={t.drill(name, gain)}
      onPress={() => start('practice', { subjectId, topicId })}
      testID="drill"
    />
  );
};

export default DrillRow;

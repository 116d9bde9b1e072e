import ListRow from '../components/common/ListRow';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/frame/Screen';
import StandingPanel from '../components/subjects/StandingPanel';
import TestButtons from '../components/subjects/TestButtons';
import TopicList from '../components/subjects/TopicList';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { standingOn } from '../domain/progress';
import { useProgress } from '../hooks/useProgress';
import commonStrings from '../locales/common';
import practiceStrings from '../locales/practice';

const TrackScreen = ({ navigation, route }) => {
  const { profession } = route.params;
  const { bank } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(practiceStrings);
  const progress = useProgress();

  return (
    <Screen title={common.professions[profession]}>
      <StandingPanel
        icon={profession}
        title={t.roles[profession]}
        standing={standingOn(bank.track(profession), progress)}
      >
        <TestButtons scope={{ profession }} />
      </StandingPanel>
      <RowGroup>
        <ListRow
          icon="professions"
          title={t.road}
          detail={t.roadDetail}
          onPress={() => navigation.navigate('Road', { profession })}
          testID="open-road"
        />
      </RowGroup>
      <TopicList title={t.ownTopics} topics={bank.trackTopics(profession)} progress={progress} />
    </Screen>
  );
};

export default TrackScreen;

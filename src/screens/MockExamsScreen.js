import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Figures from '../components/common/Figures';
import Panel from '../components/common/Panel';
import PanelHeading from '../components/common/PanelHeading';
import Screen from '../components/frame/Screen';
import ResumeBanner from '../components/home/ResumeBanner';
import PastAttempts from '../components/result/PastAttempts';
import { EXAM_MINUTES, EXAM_QUESTIONS, PASS_MARK } from '../constants/exam';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { freshMocksLeft } from '../domain/reserve';
import { useProgress } from '../hooks/useProgress';
import { useScreenStore } from '../hooks/useScreenStore';
import { useStartSession } from '../hooks/useStartSession';
import commonStrings from '../locales/common';
import resultStrings from '../locales/result';
import layout from '../styles/layout';

const MockExamsScreen = () => {
  const common = useStrings(commonStrings);
  const t = useStrings(resultStrings);
  const start = useStartSession();
  const { bank, sessions } = useApp();
  const freshMocks = freshMocksLeft(bank.subjects, useProgress());
  const unfinished = useScreenStore(sessions, ({ open }) => open.exam);
  const format = [
    { value: EXAM_QUESTIONS, label: t.questions },
    { value: EXAM_MINUTES, label: t.minutes },
    { value: PASS_MARK, label: t.toPass, color: 'primary' },
  ];

  return (
    <Screen title={common.tabs.Exams} adPlacement="exams">
      {unfinished && <ResumeBanner session={unfinished} testID="resume-mock" />}
      <Panel>
        <PanelHeading icon="exam" title={t.mockHeading} detail={t.mockRules} />
        <Figures figures={format} />
        <Button label={t.startNew} onPress={() => start('exam')} testID="start-exam" />
        <AppText variant="small" color="muted" style={layout.centreText} testID="fresh-mocks">
          {t.freshMocks(freshMocks)}
        </AppText>
      </Panel>
      <PastAttempts />
    </Screen>
  );
};

export default MockExamsScreen;

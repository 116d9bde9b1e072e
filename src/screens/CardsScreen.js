import Button from '../components/common/Button';
import Figures from '../components/common/Figures';
import ListRow from '../components/common/ListRow';
import Panel from '../components/common/Panel';
import PanelHeading from '../components/common/PanelHeading';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/frame/Screen';
import { DECKS } from '../constants/study';
import { useStrings } from '../contexts/AppearanceContext';
import { deckStanding } from '../domain/cards';
import { useStudy } from '../hooks/useStudy';
import cardStrings from '../locales/cards';
import commonStrings from '../locales/common';

const CardsScreen = ({ navigation }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(cardStrings);
  const study = useStudy();

  const figuresOf = (kind) => {
    const standing = deckStanding(study.bank.deck({ kind }), study);
    return Object.entries(t.statuses).map(([status, label]) => ({
      label,
      value: standing[status],
      testID: `${kind}-${status}`,
    }));
  };

  return (
    <Screen title={common.tabs.Cards} adPlacement="cards">
      {DECKS.map((kind) => (
        <Panel key={kind}>
          <PanelHeading icon={kind} title={common.decks[kind]} detail={t.about[kind]} />
          <Figures figures={figuresOf(kind)} />
          <Button
            label={t.study}
            aria-label={`${t.study}: ${common.decks[kind]}`}
            onPress={() => navigation.navigate('Deck', { kind })}
            testID={`study-${kind}`}
          />
        </Panel>
      ))}
      <RowGroup>
        <ListRow
          icon="table"
          title={common.deadlineTable}
          detail={t.tableAbout}
          onPress={() => navigation.navigate('DeadlineTable')}
          testID="open-deadline-table"
        />
      </RowGroup>
    </Screen>
  );
};

export default CardsScreen;

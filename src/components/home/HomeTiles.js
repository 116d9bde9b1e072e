import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { PROFESSIONS } from '../../constants/exam';
import { CARD_KINDS } from '../../constants/study';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import { sumOf } from '../../domain/lists';
import { difficultIn, starred } from '../../domain/picking';
import { openMistakes, totalAnswers } from '../../domain/progress';
import { useIsCramped } from '../../hooks/useIsCramped';
import { useScreenStore } from '../../hooks/useScreenStore';
import commonStrings from '../../locales/common';
import homeStrings from '../../locales/home';
import { RADIUS, SPACE } from '../../styles/theme';
import AfterPaint from '../common/AfterPaint';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';

const FIRST_ROW = 2;
const WIDTH_FOR_TWO_COLUMNS = 275;

const useTiles = (progress) => {
  const { bank, progress: store } = useApp();
  const common = useStrings(commonStrings);
  const t = useStrings(homeStrings);
  const favourites = useScreenStore(store, (state) => state.favourites);
  const exams = useScreenStore(store, (state) => state.exams);
  const difficult = sumOf(bank.subjects, (subject) => difficultIn(subject, progress).length);

  const tile = (id, screen, title, detail, more) => ({ id, icon: id, screen, title, detail, ...more });
  const deckTile = (kind) =>
    tile(kind, 'Deck', common.decks[kind], common.cards(bank.deck({ kind }).length), { params: { kind } });
  return [
    tile('subjects', 'Subjects', common.tabs.Subjects, t.subjects(bank.subjects.length)),
    tile('exams', 'Exams', common.tabs.Exams, t.attempts(exams.length), { icon: 'exam' }),
    ...CARD_KINDS.map(deckTile),
    tile(
      'mistakes',
      'Mistakes',
      common.modes.mistakes,
      common.questions(openMistakes(bank.questions, progress).length),
    ),
    tile('difficult', 'Difficult', common.modes.difficult, common.questions(difficult)),
    tile(
      'favourites',
      'Favourites',
      common.modes.favourites,
      common.questions(starred(bank.questions, favourites).length),
      { icon: 'star' },
    ),
    tile(
      'statistics',
      'Statistics',
      common.tabs.Statistics,
      t.answers(totalAnswers(bank.questions, progress)),
    ),
    tile('professions', 'Professions', common.tracks, t.tracks(PROFESSIONS.length)),
    tile('table', 'DeadlineTable', common.deadlineTable, t.byLength),
    tile('search', 'Search', common.search, t.searchHint),
    tile('settings', 'Preferences', common.settings, t.settingsHint),
    deckTile('changes'),
  ];
};

const HomeTiles = ({ progress }) => {
  const navigation = useNavigation();
  const isCramped = useIsCramped(WIDTH_FOR_TWO_COLUMNS);
  const tiles = useTiles(progress).map(({ id, icon, screen, params, title, detail }) => (
    <Panel
      key={id}
      onPress={() => navigation.navigate(screen, params)}
      style={[styles.tile, isCramped && styles.wide]}
      testID={`tile-${id}`}
    >
      <Icon name={icon} size={SPACE.xl} />
      <View>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </View>
    </Panel>
  ));
  return (
    <View style={styles.grid}>
      {tiles.slice(0, FIRST_ROW)}
      <AfterPaint>{tiles.slice(FIRST_ROW)}</AfterPaint>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: RADIUS.tile },
  wide: { flexBasis: '100%' },
});

export default HomeTiles;

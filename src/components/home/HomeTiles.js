import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROFESSIONS } from '../../constants/exam';
import { CARD_KINDS } from '../../constants/study';
import { useStrings } from '../../contexts/AppearanceContext';
import { sumOf } from '../../domain/lists';
import { difficultIn, starred } from '../../domain/picking';
import { openMistakes, totalAnswers } from '../../domain/progress';
import { useIsCramped } from '../../hooks/useIsCramped';
import commonStrings from '../../locales/common';
import homeStrings from '../../locales/home';
import { RADIUS, SPACE } from '../../styles/theme';
import AfterPaint from '../common/AfterPaint';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Panel from '../common/Panel';

const WIDTH_FOR_TWO_COLUMNS = 275;

const Tile = memo(function Tile({ id, icon = id, screen, kind, title, detail }) {
  const navigation = useNavigation();
  const isCramped = useIsCramped(WIDTH_FOR_TWO_COLUMNS);
  return (
    <Panel
      onPress={() => navigation.navigate(screen, kind && { kind })}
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
  );
});

const LaterTiles = ({ study: { bank, progress, favourites } }) => {
  const common = useStrings(commonStrings);
  const t = useStrings(homeStrings);
  const difficult = sumOf(bank.subjects, (subject) => difficultIn(subject, progress).length);

  const tile = (id, screen, title, detail, more) => (
    <Tile key={id} {...{ id, screen, title, detail }} {...more} />
  );
  const deckTile = (kind) =>
    tile(kind, 'Deck', common.decks[kind], common.cards(bank.deck({ kind }).length), { kind });
  const listTile = (mode, screen, count, more) =>
    tile(mode, screen, common.modes[mode], common.questions(count), more);
  return [
    ...CARD_KINDS.map(deckTile),
    listTile('mistakes', 'Mistakes', openMistakes(bank.questions, progress).length),
    listTile('difficult', 'Difficult', difficult),
    listTile('favourites', 'Favourites', starred(bank.questions, favourites).length, { icon: 'star' }),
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

const HomeTiles = ({ study }) => {
  const { tabs } = useStrings(commonStrings);
  const t = useStrings(homeStrings);
  return (
    <View style={styles.grid}>
      <Tile
        id="subjects"
        screen="Subjects"
        title={tabs.Subjects}
        detail={t.subjects(study.bank.subjects.length)}
      />
      <Tile
        id="exams"
        icon="exam"
        screen="Exams"
        title={tabs.Exams}
        detail={t.attempts(study.exams.length)}
      />
      <AfterPaint>
        <LaterTiles study={study} />
      </AfterPaint>
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { flexGrow: 1, flexBasis: '40%', borderRadius: RADIUS.tile },
  wide: { flexBasis: '100%' },
});

export default HomeTiles;

import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import BasisSheet from '../components/basis/BasisSheet';
import CardBack from '../components/cards/CardBack';
import { DeadlineRow, LengthHeading } from '../components/cards/LengthGroup';
import Waiting from '../components/common/Waiting';
import Screen from '../components/frame/Screen';
import SubjectFilter from '../components/subjects/SubjectFilter';
import { useApp } from '../contexts/AppContext';
import { useStrings } from '../contexts/AppearanceContext';
import { groupByLength } from '../domain/cards';
import { useBankParts } from '../hooks/useBankParts';
import { useRouteState } from '../hooks/useRouteState';
import commonStrings from '../locales/common';
import layout from '../styles/layout';

const DeadlineTableScreen = () => {
  const { bank } = useApp();
  const t = useStrings(commonStrings);
  const [{ subjectId, toggled }, change] = useRouteState({ subjectId: null, toggled: {} });
  const [opened, setOpened] = useState(null);
  const cards = bank.deck({ kind: 'deadline', subjectId });
  const loading = useBankParts(cards.map((card) => card.subjectId));

  // One subject's table is short enough to start open; the whole one starts as an index of lengths.
  const isOpen = ({ id }) => Boolean(subjectId) !== Boolean(toggled[id]);
  const toggle = ({ id }) => change({ toggled: { ...toggled, [id]: !toggled[id] } });
  const groups = loading.isReady ? groupByLength(cards.map(({ id }) => bank.item(id))) : [];

  const sheet = opened && (
    <BasisSheet item={opened} onClose={() => setOpened(null)}>
      <CardBack card={opened} />
    </BasisSheet>
  );

  return (
    <Screen isBare title={t.deadlineTable} sheet={sheet} adPlacement="deadlines">
      <SubjectFilter
        offersAll
        subjects={bank.subjectsWithCards('deadline')}
        value={subjectId}
        onChange={(next) => change({ subjectId: next, toggled: {} })}
      />
      {loading.isReady ? (
        <SectionList
          key={subjectId}
          sections={groups.map((group) => ({
            ...group,
            key: group.id,
            data: isOpen(group) ? group.entries : [],
          }))}
          renderSectionHeader={({ section }) => (
            <LengthHeading group={section} isOpen={isOpen(section)} onPress={() => toggle(section)} />
          )}
          renderItem={({ item }) => <DeadlineRow {...item} onPress={() => setOpened(item.card)} />}
          stickySectionHeadersEnabled
          initialNumToRender={24}
          contentContainerStyle={[layout.page, styles.table]}
        />
      ) : (
        <Waiting {...loading} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ table: { gap: 0, paddingTop: 0 } });

export default DeadlineTableScreen;

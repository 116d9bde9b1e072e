import { useStrings } from '../../contexts/AppearanceContext';
import { changedAnswers } from '../../domain/debrief';
import debriefStrings from '../../locales/debrief';
import AppText from '../common/AppText';
import Figures from '../common/Figures';
import Panel from '../common/Panel';
import Section from '../common/Section';

const CHANGE_COLORS = { gained: 'success', lost: 'danger', neither: 'muted' };

const ChangedAnswers = ({ result }) => {
  const t = useStrings(debriefStrings);
  const changes = changedAnswers(result);
  const figures = Object.entries(CHANGE_COLORS).map(([kind, color]) => ({
    value: changes[kind],
    label: t.changeKinds[kind],
    color,
  }));
  const hasChanges = figures.some(({ value }) => value > 0);
  return (
    <Section title={t.changes}>
      <Panel>
        <AppText variant="small" testID="changes-verdict">
          {hasChanges ? t.changesVerdict(changes.gained - changes.lost) : t.noChanges}
        </AppText>
        {hasChanges && <Figures figures={figures} />}
      </Panel>
    </Section>
  );
};

export default ChangedAnswers;

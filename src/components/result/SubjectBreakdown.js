import { useApp } from '../../contexts/AppContext';
import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { subjectBreakdown } from '../../domain/scoring';
import resultStrings from '../../locales/result';
import AccuracyChart from '../charts/AccuracyChart';
import Panel from '../common/Panel';
import Section from '../common/Section';

const SubjectBreakdown = ({ result }) => {
  const language = useLanguage();
  const rows = subjectBreakdown(result, useApp().bank.subjectOf).map(({ subject, correct, total }) => ({
    label: subject.name[language],
    share: correct / total,
    value: `${correct} / ${total}`,
  }));
  return (
    <Section title={useStrings(resultStrings).bySubject}>
      <Panel>
        <AccuracyChart rows={rows} />
      </Panel>
    </Section>
  );
};

export default SubjectBreakdown;

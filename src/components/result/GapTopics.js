import { useState } from 'react';
import { useStrings } from '../../contexts/AppearanceContext';
import { costliestTopics } from '../../domain/debrief';
import { topicGains } from '../../domain/gains';
import { sumOf } from '../../domain/lists';
import { shortfall } from '../../domain/scoring';
import debriefStrings from '../../locales/debrief';
import DrillRow from '../coach/DrillRow';
import AppText from '../common/AppText';
import RowGroup from '../common/RowGroup';
import Section from '../common/Section';

const GapTopics = ({ result, study }) => {
  const t = useStrings(debriefStrings);
  // Chosen once, so that coming back from a drill finds the same three.
  const [topics] = useState(() => costliestTopics(result, topicGains(study)));
  if (topics.length === 0) return null;

  const missing = shortfall(result.correct);
  return (
    <Section title={missing > 0 ? t.closeTheGap : t.widenTheLead}>
      <AppText variant="small" color="muted" testID="gap-worth">
        {t.worth(
          sumOf(topics, ({ lost }) => lost),
          missing,
        )}
      </AppText>
      <RowGroup>
        {topics.map(({ topic, lost }) => (
          <DrillRow key={topic.id} topic={topic} gain={t.gain(lost)} />
        ))}
      </RowGroup>
    </Section>
  );
};

export default GapTopics;

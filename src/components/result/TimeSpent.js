import { View } from 'react-native';
import { SECONDS_PER_QUESTION } from '../../constants/exam';
import { useApp } from '../../contexts/AppContext';
import { useLanguage, useStrings } from '../../contexts/AppearanceContext';
import { secondsOn, slowestSubjects } from '../../domain/debrief';
import debriefStrings from '../../locales/debrief';
import layout from '../../styles/layout';
import AppText from '../common/AppText';
import Panel from '../common/Panel';
import Section from '../common/Section';
import OutcomeFigures from './OutcomeFigures';

const TimeSpent = ({ result }) => {
  const language = useLanguage();
  const t = useStrings(debriefStrings);
  const slowest = slowestSubjects(result, useApp().bank.subjectOf);
  return (
    <Section title={t.time}>
      <Panel>
        <AppText variant="caption" color="muted">
          {t.minutesByOutcome}
        </AppText>
        <OutcomeFigures
          figureOf={(outcome) => Math.round(secondsOn(result, outcome) / 60)}
          labelOf={t.inMinutes}
          testID="time"
        />
        {slowest.length > 0 && (
          <AppText variant="caption" color="muted">
            {t.slowest(Math.floor(SECONDS_PER_QUESTION))}
          </AppText>
        )}
        {slowest.map(({ subject, secondsEach }) => (
          <View key={subject.id} accessible style={layout.spread} testID="slow-subject">
            <AppText variant="small" style={layout.fill}>
              {subject.name[language]}
            </AppText>
            <AppText variant="label" color={secondsEach > SECONDS_PER_QUESTION ? 'warning' : 'text'}>
              {t.seconds(secondsEach)}
            </AppText>
          </View>
        ))}
      </Panel>
    </Section>
  );
};

export default TimeSpent;

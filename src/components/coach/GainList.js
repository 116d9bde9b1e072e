import { useMemo } from 'react';
import { useStrings } from '../../contexts/AppearanceContext';
import { attemptsNeeded } from '../../domain/forecast';
import { topicGains } from '../../domain/gains';
import { sumOf } from '../../domain/lists';
import coachStrings from '../../locales/coach';
import AppText from '../common/AppText';
import PagedRows from '../common/PagedRows';
import DrillRow from './DrillRow';

const FIRST_PAGE = 10;

const GainList = ({ study }) => {
  const t = useStrings(coachStrings);
  const gains = useMemo(() => topicGains(study), [study]);
  const worth = Math.round(sumOf(gains.slice(0, FIRST_PAGE), ({ gain }) => gain));
  return (
    <>
      <AppText variant="small" color="muted">
        {t.gainsIntro(FIRST_PAGE, worth)}
        {attemptsNeeded(study) > 0 && ` ${t.gainsEarly}`}
      </AppText>
      <PagedRows
        entries={gains}
        firstPage={FIRST_PAGE}
        renderRow={({ topic, gain }) => <DrillRow key={topic.id} topic={topic} gain={t.gain(gain)} />}
      />
    </>
  );
};

export default GainList;

import { useCallback } from 'react';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings } from '../contexts/AppearanceContext';
import commonStrings from '../locales/common';

/** Gives a function that names a session or a result by what it covers. */
export const useSessionTitle = () => {
  const { bank } = useApp();
  const language = useLanguage();
  const t = useStrings(commonStrings);
  return useCallback(
    ({ mode, subjectId, topicId, profession }) => {
      const scope =
        t.professions[profession] ?? bank.topic(topicId)?.name ?? bank.subject(subjectId)?.name[language];
      if (!scope) return t.modes[mode];
      return mode === 'practice' ? scope : `${t.modes[mode]} · ${scope}`;
    },
    [bank, language, t],
  );
};

import { memo } from 'react';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import sessionStrings from '../../locales/session';
import Button from '../common/Button';
import QuestionPage from './QuestionPage';
import SessionOptions from './SessionOptions';

const SessionQuestion = ({ mode, question, isRevealed, canClear }) => {
  const { sessions } = useApp();
  const t = useStrings(sessionStrings);
  return (
    <QuestionPage question={question}>
      <SessionOptions mode={mode} question={question} isExplained={isRevealed} />
      {canClear && (
        <Button
          variant="quiet"
          icon="erase"
          label={t.clear}
          onPress={() => sessions.getState().answer(mode, null)}
          testID="clear-answer"
        />
      )}
    </QuestionPage>
  );
};

export default memo(SessionQuestion);

import { useContext } from 'react';
import { OPTION_LETTERS } from '../../constants/exam';
import { CoveredContext } from '../../contexts/CoveredContext';
import { useKeys } from '../../hooks/useKeys';

/** Lets A to E choose an option while the options can be seen. */
const AnswerKeys = ({ onChoose }) => {
  const isCovered = useContext(CoveredContext);
  useKeys((key) => {
    const index = OPTION_LETTERS.indexOf(key.toUpperCase());
    if (index >= 0 && !isCovered) onChoose(index);
  });
  return null;
};

export default AnswerKeys;

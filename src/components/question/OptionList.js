import { isStruck } from '../../domain/session';
import { useIsCramped } from '../../hooks/useIsCramped';
import AnswerKeys from './AnswerKeys';
import Option from './Option';

const WIDTH_FOR_A_LETTER_BESIDE = 280;

const ignore = () => {};

/**
 * `isRevealed` colours the choice, and `isExplained` adds the key and the reasons. With no `onChoose` it
 * is read-only.
 */
const OptionList = ({
  question,
  answer,
  struck = 0,
  isRevealed,
  isExplained = isRevealed,
  onChoose = ignore,
  onStrike,
}) => {
  const isStacked = useIsCramped(WIDTH_FOR_A_LETTER_BESIDE);
  const verdictOn = (index) => {
    if (index === question.correctIndex) return 'correct';
    return index === answer ? 'wrong' : undefined;
  };

  const options = question.options.map((text, index) => (
    <Option
      key={index}
      index={index}
      text={text}
      reason={question.reasons[index]}
      isChosen={index === answer}
      isStruck={isStruck(struck, index)}
      isStacked={isStacked}
      isExplained={isExplained}
      verdict={isExplained || (isRevealed && index === answer) ? verdictOn(index) : undefined}
      onChoose={onChoose}
      onStrike={onStrike}
    />
  ));
  return (
    <>
      {options}
      <AnswerKeys onChoose={onChoose} />
    </>
  );
};

export default OptionList;

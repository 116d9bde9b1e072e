import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { isStruck } from '../../domain/session';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import { Page } from '../frame/Screen';
import Option from './Option';
import Stem from './Stem';

const ignore = () => {};

/** The case and its five options. With no `onChoose` it is for reading only. */
const QuestionPage = ({
  question,
  answer,
  struck = 0,
  isRevealed,
  isExplained = isRevealed,
  onChoose = ignore,
  onStrike,
  children,
}) => {
  const scroller = useRef(null);
  const isScrolled = useRef(false);

  // Scrolling forces a layout, so it is skipped when the page is at its top already.
  useLayoutEffect(() => {
    if (isScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  const handleScroll = ({ nativeEvent }) => {
    isScrolled.current = nativeEvent.contentOffset.y !== 0;
  };

  const verdictOn = (index) => {
    if (index === question.correctIndex) return 'correct';
    return index === answer ? 'wrong' : undefined;
  };

  return (
    <Page
      ref={scroller}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[layout.page, styles.page]}
    >
      <Stem question={question} />
      <View style={styles.options}>
        {question.options.map((text, index) => (
          <Option
            key={index}
            index={index}
            text={text}
            isChosen={index === answer}
            isStruck={isStruck(struck, index)}
            verdict={isRevealed ? verdictOn(index) : undefined}
            reason={isExplained ? question.reasons[index] : null}
            onChoose={onChoose}
            onStrike={onStrike}
          />
        ))}
      </View>
      {children}
    </Page>
  );
};

const styles = StyleSheet.create({ page: { paddingTop: 0, gap: SPACE.md }, options: { gap: SPACE.sm } });

export default QuestionPage;

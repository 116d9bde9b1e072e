import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyScrolling } from '../../hooks/useKeyScrolling';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import { Page } from '../frame/Screen';
import Stem from './Stem';

/** The case, over its options as `children`. */
const QuestionPage = ({ question, children }) => {
  const scroller = useRef(null);
  const isScrolled = useRef(false);
  useKeyScrolling(scroller);

  // Scrolling forces a layout, so it is skipped when the page is at its top already.
  useLayoutEffect(() => {
    if (isScrolled.current) scroller.current.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  const handleScroll = ({ nativeEvent }) => {
    isScrolled.current = nativeEvent.contentOffset.y !== 0;
  };

  return (
    <Page
      ref={scroller}
      onScroll={handleScroll}
      scrollEventThrottle={16}
      contentContainerStyle={[layout.page, styles.page]}
    >
      <Stem question={question} />
      <View style={styles.options}>{children}</View>
    </Page>
  );
};

const styles = StyleSheet.create({ page: { paddingTop: 0, gap: SPACE.md }, options: { gap: SPACE.sm } });

export default QuestionPage;

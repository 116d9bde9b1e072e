import { StyleSheet, View } from 'react-native';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import FavouriteStar from './FavouriteStar';

/** The line over a question: where it stands, any tools given as `children`, and the star. */
const QuestionBar = ({ label, questionId, children }) => (
  <View style={[layout.column, styles.bar]}>
    <AppText variant="barLabel" numberOfLines={1} style={layout.fill} testID="question-place">
      {label}
    </AppText>
    {children}
    <FavouriteStar questionId={questionId} />
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.sm,
    paddingVertical: 2,
  },
});

export default QuestionBar;

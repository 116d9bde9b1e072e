import { StyleSheet } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import sessionStrings from '../../locales/session';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

const FinishButton = ({ onPress }) => (
  <Touchable onPress={onPress} style={[layout.centre, styles.button]} testID="finish-session">
    <AppText variant="barLabel" color="headerGold">
      {useStrings(sessionStrings).finish}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.sm } });

export default FinishButton;

import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '../../contexts/AppearanceContext';
import ListRow from '../common/ListRow';

/** The whole row is the switch, since the drawn one is smaller than a thumb. */
const SwitchRow = ({ isOn, onChange, ...row }) => {
  const drawn = (
    <View aria-hidden inert style={styles.drawn}>
      <Switch value={isOn} theme={useTheme().paper} />
    </View>
  );
  return <ListRow role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} end={drawn} {...row} />;
};

const styles = StyleSheet.create({ drawn: { pointerEvents: 'none' } });

export default SwitchRow;

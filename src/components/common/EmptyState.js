import { StyleSheet, View } from 'react-native';
import layout from '../../styles/layout';
import { SIZE, SPACE } from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';
import IconBadge from './IconBadge';

const EmptyState = ({ icon, message, actionLabel, onAction, children }) => (
  <View style={[layout.centre, styles.state]}>
    <IconBadge name={icon} size={SIZE.badge * 2} />
    <AppText variant="reading" style={layout.centreText}>
      {message}
    </AppText>
    {onAction && <Button label={actionLabel} onPress={onAction} testID="empty-action" />}
    {children}
  </View>
);

const styles = StyleSheet.create({ state: { flexGrow: 1, gap: SPACE.gutter, padding: SPACE.gutter } });

export default EmptyState;

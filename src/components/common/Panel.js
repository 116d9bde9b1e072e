import { View } from 'react-native';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import Touchable from './Touchable';

/** A surface for one piece of content. It is a button if it has `onPress`. */
const Panel = ({ isOutlined, style, ...props }) => {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.panel, isOutlined && styles.outlined, style]} {...props} />;
};

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    padding: SPACE.lg,
    gap: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  outlined: { borderColor: colors.primary, backgroundColor: colors.raised },
}));

export default Panel;

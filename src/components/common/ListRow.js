import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../contexts/AppearanceContext';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconBadge from './IconBadge';
import Touchable from './Touchable';

// From this text size on, the words need the icon's room.
const LARGE_TEXT = 1.5;

/** `end` takes the chevron's place, and `children` go under the text. */
const ListRow = ({ icon, title, detail, end, titleColor, children, ...props }) => {
  const { textScale } = useTheme();
  const Row = props.onPress ? Touchable : View;
  return (
    <Row style={[layout.row, styles.row]} {...props}>
      {icon && textScale < LARGE_TEXT && <IconBadge name={icon} />}
      <View style={[layout.fill, layout.tightStack]}>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : null}
        {children}
      </View>
      {end ?? (props.onPress && <Icon name="right" color="muted" />)}
    </Row>
  );
};

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md } });

export default ListRow;

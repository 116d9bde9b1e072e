import { View } from 'react-native';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE } from '../../styles/theme';
import Icon from './Icon';

const IconBadge = ({ name, size = SIZE.badge }) => (
  <View style={[layout.centre, useStyles().badge, { width: size, height: size }]}>
    <Icon name={name} size={size * 0.55} />
  </View>
);

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryTint,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));

export default IconBadge;

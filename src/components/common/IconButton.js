import layout from '../../styles/layout';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color = 'muted', style, ...props }) => (
  <Touchable aria-label={label} style={[layout.centre, style]} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

export default IconButton;

import layout from '../../styles/layout';
import { SIZE } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TextLink = ({ icon, label, color = 'primary', variant = 'label', style, ...props }) => (
  <Touchable style={[layout.tightRow, style]} {...props}>
    <Icon name={icon} color={color} size={SIZE.smallIcon} />
    <AppText variant={variant} color={color} style={layout.shrink}>
      {label}
    </AppText>
  </Touchable>
);

export default TextLink;

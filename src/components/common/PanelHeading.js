import { View } from 'react-native';
import layout from '../../styles/layout';
import { SIZE } from '../../styles/theme';
import AppText from './AppText';
import IconBadge from './IconBadge';

const PanelHeading = ({ icon, title, detail }) => (
  <>
    <View style={layout.row}>
      <IconBadge name={icon} size={SIZE.touch} />
      <AppText variant="heading" role="heading" aria-level={2} style={layout.fill}>
        {title}
      </AppText>
    </View>
    {detail && (
      <AppText variant="small" color="muted">
        {detail}
      </AppText>
    )}
  </>
);

export default PanelHeading;

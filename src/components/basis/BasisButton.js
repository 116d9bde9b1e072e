import { useStrings } from '../../contexts/AppearanceContext';
import basisStrings from '../../locales/basis';
import layout from '../../styles/layout';
import Button from '../common/Button';

const BasisButton = (props) => (
  <Button
    isInBar
    variant="outline"
    icon="basis"
    label={useStrings(basisStrings).basis}
    style={layout.fill}
    testID="open-basis"
    {...props}
  />
);

export default BasisButton;

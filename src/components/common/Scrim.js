import { makeStyles } from '../../styles/makeStyles';
import Touchable from './Touchable';

/** Dims what lies behind a sheet or a dialog. Those have a button that closes them, so this is for fingers only. */
const Scrim = ({ onPress }) => (
  <Touchable role="none" aria-hidden tabIndex={-1} onPress={onPress} style={useStyles().scrim} />
);

const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));

export default Scrim;

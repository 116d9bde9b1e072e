import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const INK = {
  primary: 'onPrimary',
  outline: 'text',
  quiet: 'primary',
  danger: 'danger',
  parchment: 'citation',
};

/** `isInBar` keeps the label from growing past what a fixed bar can hold. */
const Button = ({ label, icon, iconAfter, variant = 'primary', isInBar, style, ...props }) => {
  const styles = useStyles();
  const color = INK[variant];
  return (
    <Touchable
      style={[layout.tightRow, styles.button, styles[variant], isInBar && styles.inBar, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={color} size={SIZE.smallIcon} />}
      <AppText variant={isInBar ? 'barLabel' : 'strong'} color={color} style={styles.label}>
        {label}
      </AppText>
      {iconAfter && <Icon name={iconAfter} color={color} />}
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: SIZE.button,
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  inBar: { paddingHorizontal: SPACE.sm, gap: SPACE.xs },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  outline: { borderColor: colors.border },
  quiet: { borderColor: colors.transparent },
  danger: { borderColor: colors.danger },
  parchment: { borderColor: colors.citation },
}));

export default Button;

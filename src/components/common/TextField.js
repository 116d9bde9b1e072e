import { TextInput, View } from 'react-native';
import { useTheme } from '../../contexts/AppearanceContext';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';

/** `start` and `end` sit inside the frame, beside the text. */
const TextField = ({ label, start, end, ...props }) => {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <View style={[layout.tightRow, styles.field]}>
      {start}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[styles.input, props.multiline && styles.lines]}
        {...props}
      />
      {end}
    </View>
  );
};

const useStyles = makeStyles(({ colors, type: { body } }) => ({
  field: {
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.input,
    borderWidth: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.button,
    fontFamily: body.fontFamily,
    fontSize: body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: {
    height: 4 * body.lineHeight + SPACE.md,
    paddingVertical: SPACE.md,
    paddingRight: SPACE.md,
    textAlignVertical: 'top',
  },
}));

export default TextField;

import { TextInput, View } from 'react-native';
import { useStrings, useTheme } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import searchStrings from '../../locales/search';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';

const LONGEST_QUERY = 200;

const SearchField = ({ value, onChange }) => {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const common = useStrings(commonStrings);
  const t = useStrings(searchStrings);
  return (
    <View style={[layout.column, styles.frame]}>
      <View style={[layout.tightRow, styles.field]}>
        <Icon name="search" color="muted" />
        <TextInput
          value={value}
          onChangeText={onChange}
          aria-label={common.search}
          placeholder={t.placeholder}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxLength={LONGEST_QUERY}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
          testID="search-field"
        />
        {value !== '' && <IconButton icon="close" label={t.clear} onPress={() => onChange('')} />}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, type: { body } }) => ({
  frame: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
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
}));

export default SearchField;

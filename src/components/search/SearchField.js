import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import searchStrings from '../../locales/search';
import layout from '../../styles/layout';
import { SPACE } from '../../styles/theme';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';

const LONGEST_QUERY = 200;

const SearchField = ({ value, onChange }) => {
  const t = useStrings(searchStrings);
  return (
    <View style={[layout.column, styles.frame]}>
      <TextField
        label={useStrings(commonStrings).search}
        start={<Icon name="search" color="muted" />}
        end={value !== '' && <IconButton icon="close" label={t.clear} onPress={() => onChange('')} />}
        value={value}
        onChangeText={onChange}
        placeholder={t.placeholder}
        maxLength={LONGEST_QUERY}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        testID="search-field"
      />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});

export default SearchField;

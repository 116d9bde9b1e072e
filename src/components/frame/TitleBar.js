import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import HeaderGradient from './HeaderGradient';

export const BackButton = () => {
  const navigation = useNavigation();
  const t = useStrings(commonStrings);
  return <IconButton icon="back" label={t.back} color="onHeader" onPress={navigation.goBack} testID="back" />;
};

const LETTER_WIDTH = 11;

const Title = ({ text }) => {
  const isLong = text.length * LETTER_WIDTH > useWindowDimensions().width - 2 * (SIZE.header + SPACE.sm);
  return (
    <AppText
      variant={isLong ? 'longBarTitle' : 'barTitle'}
      color="onHeader"
      role="heading"
      numberOfLines={isLong ? 2 : 1}
      style={[layout.shrink, layout.centreText]}
    >
      {text}
    </AppText>
  );
};

/** `title` is text, or an element to show in its place. */
const TitleBar = ({ title, start, end }) => {
  const styles = useStyles();
  return (
    <HeaderGradient style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={[layout.column, styles.row]}>
        <View style={styles.side}>{start}</View>
        {typeof title === 'string' ? <Title text={title} /> : title}
        <View style={[styles.side, styles.end]}>{end}</View>
      </View>
    </HeaderGradient>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1.5, borderBottomColor: colors.rule },
  row: { height: SIZE.header, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm },
  side: { flexGrow: 1, flexBasis: SIZE.header, flexDirection: 'row' },
  end: { justifyContent: 'flex-end' },
}));

export default memo(TitleBar);

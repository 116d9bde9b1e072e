import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { useStrings } from '../contexts/AppearanceContext';
import commonStrings from '../locales/common';
import layout from '../styles/layout';
import { makeStyles } from '../styles/makeStyles';
import { RADIUS, SPACE } from '../styles/theme';

const TAB_ICONS = {
  Home: 'home',
  Subjects: 'subjects',
  Exams: 'exam',
  Cards: 'cards',
  Statistics: 'statistics',
};

const TabBar = ({ state, navigation, insets }) => {
  const styles = useStyles();
  const t = useStrings(commonStrings);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[layout.column, layout.even]}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'primary' : 'muted';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
              testID={`tab-${name.toLowerCase()}`}
            >
              {isActive && <View style={styles.marker} />}
              <Icon name={TAB_ICONS[name]} color={color} />
              <AppText variant="tab" color={color} numberOfLines={1}>
                {t.tabs[name]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1.5, borderTopColor: colors.rule, backgroundColor: colors.surface },
  tab: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  marker: {
    position: 'absolute',
    top: 0,
    width: SPACE.xxl,
    height: 3,
    borderBottomLeftRadius: RADIUS.bar,
    borderBottomRightRadius: RADIUS.bar,
    backgroundColor: colors.primary,
  },
}));

export default TabBar;

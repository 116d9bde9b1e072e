import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredContext } from '../../contexts/CoveredContext';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { SPACE } from '../../styles/theme';
import AdBanner from './AdBanner';
import StorageNotice from './StorageNotice';
import TitleBar, { BackButton } from './TitleBar';

const BACK = <BackButton />;

/** A page that scrolls, in the centred column. */
export const Page = (props) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={layout.page}
    {...props}
  />
);

/**
 * The frame of every screen. `children` scroll as a page unless `isBare`; `footer` stays under the thumb;
 * `sheet` covers the content but not `toolbar`; `adPlacement` marks a list screen, where a banner may show.
 */
const Screen = ({
  title,
  start,
  end,
  toolbar,
  footer,
  sheet,
  isCovered = Boolean(sheet),
  adPlacement,
  isBare,
  children,
}) => {
  const styles = useStyles();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.screen, footer && styles.underFooter, !isTab && { paddingBottom: bottom }]}>
      <TitleBar title={title} start={start === undefined && !isTab ? BACK : start} end={end} />
      <StorageNotice />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <View style={styles.screen}>
        <View style={layout.fill} aria-hidden={isCovered} inert={isCovered}>
          <CoveredContext value={isCovered}>{isBare ? children : <Page>{children}</Page>}</CoveredContext>
        </View>
        {sheet}
      </View>
      {adPlacement && <AdBanner placement={adPlacement} />}
      {footer && (
        <View style={styles.footer}>
          <View style={[layout.column, layout.tightRow, styles.actions]}>{footer}</View>
        </View>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { backgroundColor: colors.background },
  underFooter: { backgroundColor: colors.surface },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  actions: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.md },
}));

export default Screen;

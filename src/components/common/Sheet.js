import { Activity, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useStrings } from '../../contexts/AppearanceContext';
import { useKeyScrolling } from '../../hooks/useKeyScrolling';
import { useSheetDismissal } from '../../hooks/useSheetDismissal';
import commonStrings from '../../locales/common';
import layout from '../../styles/layout';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SPACE } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Motion from './Motion';
import Scrim from './Scrim';

const OpenSheet = ({ label, heading, isParchment, onClose, scrollRef, testID, children }) => {
  const styles = useStyles();
  const t = useStrings(commonStrings);

  const ownRef = useRef(null);
  const scroller = scrollRef ?? ownRef;
  useSheetDismissal(scroller, onClose);
  useKeyScrolling(scroller);

  return (
    <View style={styles.layer}>
      <Scrim color="veil" onPress={onClose} />
      <Motion
        kind="rise"
        role="dialog"
        aria-label={label}
        testID={testID}
        style={[layout.column, styles.sheet, isParchment && styles.parchment]}
      >
        <View style={[layout.row, styles.top]}>
          <View style={layout.fill}>
            {heading ?? (
              <AppText variant="heading" color={isParchment ? 'ink' : 'text'} role="heading" aria-level={2}>
                {label}
              </AppText>
            )}
          </View>
          <IconButton
            icon="close"
            label={t.close}
            color={isParchment ? 'citation' : 'muted'}
            onPress={onClose}
            testID="close-sheet"
          />
        </View>
        <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      </Motion>
    </View>
  );
};

/**
 * Rises over a screen's content, and leaves its header and footer in reach. Back closes it first.
 * While `isOpen` is false it is prepared out of sight in idle time, so that it opens at once.
 */
const Sheet = ({ isOpen = true, testID, ...props }) => (
  <Activity mode={isOpen ? 'visible' : 'hidden'}>
    <OpenSheet {...props} testID={isOpen ? testID : undefined} />
  </Activity>
);

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  sheet: {
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  parchment: { backgroundColor: colors.parchment },
  top: { paddingLeft: SPACE.gutter, paddingRight: SPACE.sm, paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xl, gap: SPACE.lg },
}));

export default Sheet;

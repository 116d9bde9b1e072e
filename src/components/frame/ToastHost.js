import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { makeStyles } from '../../styles/makeStyles';
import { RADIUS, SIZE, SPACE } from '../../styles/theme';
import AppText from '../common/AppText';

const SHOWN_MS = 4500;
const CLEAR_OF_BARS = 88;

const ToastHost = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { toast, hideToast } = useStore(useApp().notices);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View style={[styles.layer, { bottom: bottom + CLEAR_OF_BARS }]}>
      <AppText variant="small" color="background" role="status" style={styles.toast} testID="toast">
        {toast.message}
      </AppText>
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  layer: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: SIZE.dialog,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.button,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
}));

export default ToastHost;

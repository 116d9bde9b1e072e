import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStrings, useTheme } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import { SPACE } from '../../styles/theme';
import EmptyState from './EmptyState';

/** Takes what `useLoading` gives. */
const Waiting = ({ hasFailed, onRetry }) => {
  const t = useStrings(commonStrings);
  const { colors } = useTheme();
  if (hasFailed)
    return <EmptyState icon="warning" message={t.loadFailed} actionLabel={t.tryAgain} onAction={onRetry} />;
  return <ActivityIndicator aria-label={t.loading} color={colors.primary} style={styles.spinner} />;
};

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });

export default Waiting;

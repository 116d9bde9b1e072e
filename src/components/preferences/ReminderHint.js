import { Linking, View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../contexts/AppContext';
import { useStrings } from '../../contexts/AppearanceContext';
import preferenceStrings from '../../locales/preferences';
import AppText from '../common/AppText';
import OutsideLink from '../common/OutsideLink';

/** Says why the reminder cannot be on, if it cannot. */
const ReminderHint = () => {
  const t = useStrings(preferenceStrings);
  const { obstacle } = useStore(useApp().reminder);
  if (!obstacle) return null;
  return (
    <View testID="reminder-hint">
      <AppText variant="small" color="muted">
        {t.obstacles[obstacle]}
      </AppText>
      {obstacle === 'denied' && (
        <OutsideLink label={t.openSystemSettings} open={() => Linking.openSettings()} />
      )}
    </View>
  );
};

export default ReminderHint;

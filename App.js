import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import DialogHost from './src/components/frame/DialogHost';
import LaunchGate from './src/components/frame/LaunchGate';
import RecoveryBoundary from './src/components/frame/RecoveryBoundary';
import ToastHost from './src/components/frame/ToastHost';
import { AppContext } from './src/contexts/AppContext';
import { AppearanceProvider } from './src/contexts/AppearanceContext';
import { TapGuardProvider } from './src/contexts/TapGuardContext';
import RootNavigator from './src/navigation/RootNavigator';
import { createStores } from './src/stores/createStores';

preventAutoHideAsync();

const App = ({ services }) => {
  const [app] = useState(() => createStores(services));
  return (
    <AppContext value={app}>
      <AppearanceProvider>
        <TapGuardProvider>
          <StatusBar style="light" />
          <RecoveryBoundary>
            <LaunchGate>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <RootNavigator />
                <ToastHost />
                <DialogHost />
              </SafeAreaProvider>
            </LaunchGate>
          </RecoveryBoundary>
        </TapGuardProvider>
      </AppearanceProvider>
    </AppContext>
  );
};

export default App;

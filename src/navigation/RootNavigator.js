import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { hideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { deferredLoaders } from '../components/common/deferred';
import { useApp } from '../contexts/AppContext';
import { useLanguage, useStrings, useTheme } from '../contexts/AppearanceContext';
import { closeInsteadOfLeaving } from '../hooks/useBackToClose';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { useIdleWork } from '../hooks/useIdleWork';
import { useSetting } from '../hooks/useSetting';
import commonStrings from '../locales/common';
import layout from '../styles/layout';
import { addressOf, stateOf } from './addresses';
import { FIRST_LAUNCH_SCREENS, STACK_SCREENS, TAB_SCREENS } from './screens';
import TabBar from './TabBar';

// On by default on a phone. In a browser it keeps the keyboard's focus out of tabs that are not shown.
enableScreens();

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const IN_BROWSER = Platform.OS === 'web';
const PRELOAD_AFTER_MS = 150;
const STACK_OPTIONS = { headerShown: false, cardStyle: layout.fill };

const linkingFor = (bank, screens) => ({
  enabled: IN_BROWSER,
  prefixes: [],
  getPathFromState: addressOf,
  getStateFromPath: (address) =>
    stateOf(address, { bank, tabs: Object.keys(TAB_SCREENS), screens: Object.keys(screens) }),
  // An address names the whole stack, so it replaces the present one.
  getActionFromState: () => undefined,
});

const screensOf = (Navigator, screens) =>
  Object.entries(screens).map(([name, component]) => (
    <Navigator.Screen key={name} name={name} component={component} />
  ));

const Tabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {screensOf(Tab, TAB_SCREENS)}
  </Tab.Navigator>
);

const MAIN_SCREENS = { Tabs, ...STACK_SCREENS };

// A phone has the bank on board. A browser fetches it now, so that going offline later breaks nothing.
function* preloading(bank) {
  if (IN_BROWSER)
    yield () => Promise.all([...deferredLoaders.map((load) => load()), bank.load(bank.partNames)]);
  yield* deferredLoaders;
}

const RootNavigator = () => {
  const { bank, notices } = useApp();
  const language = useLanguage();
  const t = useStrings(commonStrings);
  const [onboarded] = useSetting('onboarded');
  const screens = onboarded ? MAIN_SCREENS : FIRST_LAUNCH_SCREENS;
  const linking = useMemo(() => linkingFor(bank, screens), [bank, screens]);

  useDeviceSync();
  useIdleWork(
    useCallback(() => preloading(bank), [bank]),
    PRELOAD_AFTER_MS,
  );
  useEffect(() => {
    if (IN_BROWSER) document.documentElement.lang = language;
  }, [language]);

  // A browser's Back button reaches past an open dialog.
  const listenersFor = ({ navigation }) => ({
    beforeRemove: (event) => {
      const { dialog, closeDialog } = notices.getState();
      if (dialog) closeInsteadOfLeaving(event, navigation, closeDialog);
    },
  });

  return (
    <NavigationContainer
      theme={useTheme().navigation}
      linking={linking}
      documentTitle={{ formatter: () => t.appName }}
      onReady={hideAsync}
      onStateChange={notices.getState().closeDialog}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS} screenListeners={listenersFor}>
        {screensOf(Stack, screens)}
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { QuestionSheet } from '../components/layout/QuestionSheet';
import { parts } from '../config/parts';
import { WelcomeTourScreen } from '../screens/WelcomeTourScreen';
import { resumeInterruptedPicker } from '../services/pickerRecovery';
import { usePreferences } from '../stores/preferences';
import { useSession } from '../stores/session';
import { useColors } from '../theme';
import { AccessGate } from './AccessGate';
import { FloatingTabBar } from './FloatingTabBar';
import { createLinking } from './linking';
import { navigationRef } from './navigationRef';
import { OfflinePrefetch } from './OfflinePrefetch';
import { PushAlerts } from './PushAlerts';
import { ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';
import { STACK_OPTIONS, StackLayer } from './StackLayer';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
// Not a native modal, which on iOS would cover our sheets and toasts.
const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false };

const gated = ({ route, children }) => (
  <StackLayer>
    <AccessGate needs={ROUTES[route.name]?.needs}>{children}</AccessGate>
  </StackLayer>
);

// The tour stands in for the tabs only, so a link opened on first launch goes straight to its screen.
function Tabs() {
  const tourSeen = usePreferences((preferences) => preferences.tourSeen);
  // Under the site, the home page has already introduced Towfolk.
  if (!tourSeen && !parts.basePath) return <WelcomeTourScreen />;
  return (
    <Tab.Navigator screenOptions={NO_HEADER} tabBar={(props) => <FloatingTabBar {...props} />}>
      {TAB_ROUTES.map(([name, { screen }]) => (
        <Tab.Screen key={name} name={name} component={screen} />
      ))}
    </Tab.Navigator>
  );
}

function useSignInAfterExpiry(ready) {
  const expired = useSession((session) => session.expired);
  useEffect(() => {
    if (!expired || !ready) return;
    // A gated route shows sign-in by itself.
    if (!ROUTES[navigationRef.getCurrentRoute().name]?.needs) navigationRef.navigate('SignIn');
  }, [expired, ready]);
}

export function Navigation() {
  const { page } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  const [linking] = useState(createLinking);
  const [ready, setReady] = useState(false);
  useSignInAfterExpiry(ready);

  function handleReady() {
    setReady(true);
    resumeInterruptedPicker();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={handleReady}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={gated}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACK_ROUTES.map(([name, { screen, slidesUp }]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              options={slidesUp ? SLIDE_UP : undefined}
            />
          ))}
        </Stack.Navigator>
        <QuestionSheet />
        <OfflinePrefetch />
        {ready && <PushAlerts navigation={navigationRef} />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}

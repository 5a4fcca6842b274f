import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { persistOptions } from './api/offlineCache';
import { queryClient } from './api/queryClient';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { PhoneColumn } from './components/layout/PhoneColumn';
import { useNativeAppearance } from './hooks/useNativeAppearance';
import { useSignedInServices } from './hooks/useSignedInServices';
import { Navigation } from './navigation';
import { UpdateScreen } from './screens/UpdateScreen';
import { watchEndedSessions } from './services/endedSessions';
import { useAppUpdate } from './stores/appUpdate';
import { useStoresRestored } from './stores/createSavedStore';
import { useFontsSettled } from './theme/fonts';

SplashScreen.preventAutoHideAsync();

function ConnectedApp() {
  useSignedInServices();
  useEffect(() => watchEndedSessions(), []);
  return (
    <ErrorBoundary onRestart={() => queryClient.clear()}>
      <Navigation />
    </ErrorBoundary>
  );
}

function RunningApp() {
  const isUpdateRequired = useAppUpdate((update) => update.isRequired);
  useNativeAppearance();
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);
  return <PhoneColumn>{isUpdateRequired ? <UpdateScreen /> : <ConnectedApp />}</PhoneColumn>;
}

export function TowfolkApp() {
  const areFontsSettled = useFontsSettled();
  const restored = useStoresRestored();
  // The saved cache is read only once it is known who is signed in.
  if (!restored) return null;
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {areFontsSettled ? <RunningApp /> : null}
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}

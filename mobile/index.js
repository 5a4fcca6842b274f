import { registerRootComponent } from 'expo';
import { applicationId } from 'expo-application';
import { discovery } from 'expo-auth-session/providers/google';
import { Platform } from 'react-native';
import { readServedSettings } from './src/config/servedSettings';
import { createApp } from './src/createApp';

const { googleClientId, ...settings } = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  mapTileUrl: process.env.EXPO_PUBLIC_MAP_TILE_URL,
  mapTileCredit: process.env.EXPO_PUBLIC_MAP_TILE_CREDIT,
  googleClientId: Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    web: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
  }),
  ...readServedSettings(),
};

registerRootComponent(
  createApp({
    ...settings,
    storeUrl: Platform.select({
      ios: process.env.EXPO_PUBLIC_APP_STORE_URL || 'https://apps.apple.com/',
      android: `https://play.google.com/store/apps/details?id=${applicationId}`,
    }),
    identityProvider: {
      discovery,
      nativeRedirectUri: `${applicationId}:/oauthredirect`,
      clientId: googleClientId,
    },
  }),
);

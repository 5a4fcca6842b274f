// The app's development entry point: the real app, with stand-ins handed in.
import { createApp } from '@towfolk/mobile/src/createApp';
import { registerRootComponent } from 'expo';
import { localPush } from './localPush';

// Browser tests run several servers against one bundle, and name theirs in this global.
const { apiUrl, issuerUrl } = globalThis.towfolkServers ?? {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  issuerUrl: process.env.EXPO_PUBLIC_ISSUER_URL,
};

registerRootComponent(
  createApp({
    apiUrl,
    mapTileUrl: process.env.EXPO_PUBLIC_MAP_TILE_URL,
    mapTileCredit: process.env.EXPO_PUBLIC_MAP_TILE_CREDIT,
    push: localPush,
    identityProvider: {
      clientId: 'towfolk-dev',
      discovery: {
        authorizationEndpoint: `${issuerUrl}/authorize`,
        tokenEndpoint: `${issuerUrl}/token`,
      },
    },
  }),
);

import { createURL } from 'expo-linking';
import { REDIRECT_PATH } from '../services/googleSignIn';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(([name, { path }]) => [name, path]));

export const linking = {
  prefixes: [createURL('/', { scheme: 'towfolk' }), 'towfolk://'],
  filter: (url) => !url.includes(REDIRECT_PATH),
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
  },
};

import { getStateFromPath } from '@react-navigation/native';
import { toAppPath } from '@towfolk/domain/site';
import { createURL } from 'expo-linking';
import { parts } from '../config/parts';
import { REDIRECT_PATH } from '../services/googleSignIn';
import { STACK_ROUTES, TAB_ROUTES } from './routes';

const pathsOf = (routes) => Object.fromEntries(routes.map(([name, { path }]) => [name, path]));

export const PATH_CONFIG = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: pathsOf(TAB_ROUTES) }, ...pathsOf(STACK_ROUTES) },
};

export function createLinking() {
  const { apiUrl, basePath = '' } = parts;
  return {
    // Universal Links and App Links start with the API's address.
    prefixes: [createURL('/', { scheme: 'towfolk' }), 'towfolk://', apiUrl],
    filter: (url) => !url.includes(REDIRECT_PATH),
    config: { ...PATH_CONFIG, path: basePath },
    // A route keeps the path that opened it for the address bar, so that path needs `basePath` too.
    getStateFromPath: (path, config) => getStateFromPath(basePath + toAppPath(path), config),
  };
}

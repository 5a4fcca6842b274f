import { parts } from '../config/parts';
import { openStorePage } from './outsideApps';

export const startAppUpdate = () => openStorePage(parts.storeUrl);

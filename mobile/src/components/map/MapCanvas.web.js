import 'leaflet/dist/leaflet.css';
import { createLazyComponent } from '../layout/browser/createLazyComponent';

/** react-native-maps has no browser version, so this one is Leaflet, downloaded on first use. */
export const MapCanvas = createLazyComponent(
  () => import('./browser/LeafletCanvas'),
  'LeafletCanvas',
  () => null,
);

import 'leaflet/dist/leaflet.css';
import { useDownload } from './browser/useDownload';

const loadCanvas = () => import('./browser/LeafletCanvas');

/** react-native-maps has no browser version, so this one is Leaflet, downloaded on first use. */
export function MapCanvas(props) {
  const canvasModule = useDownload(loadCanvas);
  return canvasModule && <canvasModule.LeafletCanvas {...props} />;
}

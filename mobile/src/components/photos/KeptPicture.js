import { useKeptPhotoUri } from '../../hooks/useKeptPhotoUri';
import { Picture } from '../ui';

/** A Picture of a photo that is kept on the phone until it is sent. */
export function KeptPicture({ photo, ...props }) {
  return <Picture uri={useKeptPhotoUri(photo.key)} {...props} />;
}

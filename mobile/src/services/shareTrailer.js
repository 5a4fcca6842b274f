import { Share } from 'react-native';
import { parts } from '../config/parts';

/** Shares a web link, which also shows the trailer to someone without the app. */
export const shareTrailer = ({ id, title, approxCity }) =>
  Share.share({
    title,
    message: `${title} in ${approxCity}, on Towfolk: ${parts.apiUrl}/share/${id}`,
  });

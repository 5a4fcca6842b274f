import { Share } from 'react-native';
import { getShareUrl } from './shareUrl';

export const shareTrailer = ({ id, title, approxCity }) =>
  Share.share({
    title,
    message: `${title} in ${approxCity}, on Towfolk: ${getShareUrl(id)}`,
  });

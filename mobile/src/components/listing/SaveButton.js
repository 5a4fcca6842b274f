import { useSaveSwitch } from '../../hooks/useSavedTrailers';
import { IconButton } from '../ui';

export function SaveButton({ listing, ...props }) {
  const { saved, toggle } = useSaveSwitch(listing.id);
  return (
    <IconButton
      kind="floating"
      icon={saved ? 'heart' : 'heart-outline'}
      color={saved ? 'bad' : 'text'}
      label={saved ? 'Remove from saved' : 'Save trailer'}
      onPress={toggle}
      {...props}
    />
  );
}

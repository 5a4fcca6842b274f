import { MessagePage } from '../../components/layout/MessagePage';
import { startAppUpdate } from '../../services/startAppUpdate';

export function UpdateScreen() {
  return (
    <MessagePage
      trailer="enclosed"
      title="Update Towfolk"
      message="Get the latest version to keep going. Your trips, your drafts and anything waiting to send will be right where you left them."
      action={{ title: 'Update now', onPress: startAppUpdate }}
    />
  );
}

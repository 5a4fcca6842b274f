import { getPathFromState, useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { NOTIFICATION_LOOKS } from '../components/notifications/notificationLooks';
import { onPush } from '../services/push';
import { showToast } from '../services/toasts';
import { linking } from './linking';

/** Shows a push that arrives while the app is open, and opens the screen of one that is tapped. */
export function PushAlerts({ navigation }) {
  const linkTo = useLinkTo();
  const raise = useEffectEvent(({ kind, title, body, link, opened }) => {
    const open = () => linkTo(link);
    const isShowing = getPathFromState(navigation.getRootState(), linking.config) === link;
    if (opened) open();
    else if (!isShowing)
      showToast({ ...NOTIFICATION_LOOKS[kind], title, detail: body, onPress: open });
  });
  useEffect(() => onPush((notification) => raise(notification)), []);
  return null;
}

import { getPathFromState, useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getNotificationLook } from '../components/notifications/notificationLooks';
import { tryMarkRead, useNotificationReads } from '../hooks/useNotificationReads';
import { onPush } from '../services/push';
import { hideToastAbout, showToast } from '../services/toasts';
import { PATH_CONFIG } from './linking';

const removeQuery = (path) => path.split('?')[0];
const getCurrentPath = (navigation) =>
  removeQuery(getPathFromState(navigation.getRootState(), PATH_CONFIG));

/** Shows a push that arrives while the app is open, and opens the screen of one that is tapped. */
export function PushAlerts({ navigation }) {
  const linkTo = useLinkTo();
  const raise = useEffectEvent(({ id, kind, title, body, link, opened }) => {
    function open() {
      if (id) tryMarkRead({ id });
      linkTo(link);
    }
    const isShowing = getCurrentPath(navigation) === removeQuery(link);
    if (opened) open();
    else if (!isShowing)
      showToast({
        ...getNotificationLook(kind),
        title,
        detail: body,
        link: removeQuery(link),
        onPress: open,
      });
  });
  useEffect(() => onPush((notification) => raise(notification)), []);
  useEffect(
    () => navigation.addListener('state', () => hideToastAbout(getCurrentPath(navigation))),
    [navigation],
  );
  useNotificationReads(navigation, getCurrentPath);
  return null;
}

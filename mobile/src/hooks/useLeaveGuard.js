import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../stores/question';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered here isn’t saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before unsaved input is lost. Call the returned function to leave freely after a save. */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (released.current || (await confirm(QUESTION))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}

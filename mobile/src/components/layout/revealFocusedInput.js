import { Platform, TextInput } from 'react-native';
import { size, space } from '../../theme';

const LABEL_HEIGHT = space.xxl;
const HINT_HEIGHT = size.field;

/**
 * Scrolls the focused input of `scrollView` into view with its hint or error, once the keyboard has
 * shrunk the viewport. iOS does not scroll to a multiline input, and Android stops at the input's edge.
 */
export function revealFocusedInput(scrollView) {
  if (Platform.OS === 'web') return;
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const content = scrollView.getInnerViewRef().getBoundingClientRect();
  const field = input.getBoundingClientRect();
  const overflow = field.bottom + HINT_HEIGHT - viewport.bottom;
  // A field that is taller than the viewport keeps its label in view.
  const maxDistance = field.top - LABEL_HEIGHT - viewport.top;
  const distance = Math.min(overflow, maxDistance);
  if (distance > 0) scrollView.scrollTo({ y: viewport.top - content.top + distance });
}

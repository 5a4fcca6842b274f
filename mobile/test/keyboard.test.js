import { TextInput } from 'react-native';
import { revealFocusedInput } from '../src/components/layout/revealFocusedInput';

const createNode = (top, bottom) => ({ getBoundingClientRect: () => ({ top, bottom }) });

/** Its viewport spans y = 100 to 400 of the window, and it is scrolled by 50. */
const createScrollView = ({ containsInput = true } = {}) => ({
  ...createNode(100, 400),
  getInnerViewRef: () => createNode(50, 2000),
  contains: () => containsInput,
  scrollTo: jest.fn(),
});

function focusInput({ top, bottom }) {
  TextInput.State.currentlyFocusedInput = () => createNode(top, bottom);
}

test('scrolls a covered input and its hint above the keyboard', () => {
  const scrollView = createScrollView();
  focusInput({ top: 500, bottom: 556 });
  revealFocusedInput(scrollView);
  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 262 });
});

test('keeps the label of an input that is taller than the viewport in view', () => {
  const scrollView = createScrollView();
  focusInput({ top: 500, bottom: 1100 });
  revealFocusedInput(scrollView);
  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 418 });
});

test('does not scroll for an input that is already visible', () => {
  const scrollView = createScrollView();
  focusInput({ top: 200, bottom: 256 });
  revealFocusedInput(scrollView);
  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

test('does not scroll for an input in a footer or a sheet', () => {
  const scrollView = createScrollView({ containsInput: false });
  focusInput({ top: 500, bottom: 556 });
  revealFocusedInput(scrollView);
  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});

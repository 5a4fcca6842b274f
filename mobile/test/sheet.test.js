import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Sheet } from '../src/components/layout';
import { Text } from '../src/components/ui';

function resizeContent(height) {
  fireEvent(screen.getByText('Content'), 'layout', { nativeEvent: { layout: { height } } });
  return screen.UNSAFE_getByType(BottomSheetModal).props.snapPoints[0];
}

test('a sheet that returns to an earlier height gets a slightly different snap point', async () => {
  await renderAsync(
    <Sheet open title="Title" onClose={jest.fn()}>
      <Text>Content</Text>
    </Sheet>,
  );
  const [firstSnapPoint, , lastSnapPoint] = [300, 200, 300].map(resizeContent);
  expect(lastSnapPoint).not.toBe(firstSnapPoint);
  expect(lastSnapPoint).toBeCloseTo(firstSnapPoint, 0);
});

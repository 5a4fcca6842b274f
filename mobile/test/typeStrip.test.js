import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { changeFilters, choosePlace } from '../src/stores/search';
import { renderApp } from './support/renderApp';
import { AUSTIN, SCREEN_REPLIES } from './support/screenReplies';

test('the type strip scrolls to a restored type once its content is measured', async () => {
  choosePlace(AUSTIN);
  changeFilters({ type: 'horse' });
  renderApp({ replies: SCREEN_REPLIES });
  const strip = await screen.findByLabelText('Trailer type');
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();
  fireEvent(strip, 'contentSizeChange', 1100, 60);
  expect(scrollTo.mock.lastCall?.[0].x).toBeGreaterThan(0);
});

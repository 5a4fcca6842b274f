import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses a control once it shows, and lets what that starts settle. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function typeInto(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** What was sent to a route, from the calls that renderApp returns. */
export const bodiesOf = (calls, route) =>
  calls.filter((call) => call.route === route).map(({ body }) => body);

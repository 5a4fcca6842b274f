import { screen } from '@testing-library/react-native';
import { renderApp, VERIFIED_USER } from './support/renderApp';
import { expectText, press, typeInto } from './support/steps';

const LABEL = /phone/i;

async function pastePhone(text) {
  renderApp({ path: 'settings/details', user: VERIFIED_USER });
  await typeInto(LABEL, text);
}

test.each(['+44 7911 123456', '447911123456', '+65 6123 4567'])(
  'the foreign number %s is refused, not cut to fit',
  async (text) => {
    await pastePhone(text);
    await press(/^Save/);
    await expectText('Enter a 10-digit US phone number.');
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue(text);
  },
);

test.each(['+1 817.555.4142', '18175554142', '８１７５５５４１４２'])(
  'the US number %s is formatted',
  async (text) => {
    await pastePhone(text);
    expect(screen.getByLabelText(LABEL)).toHaveDisplayValue('(817) 555-4142');
  },
);

import { press, shown, supplyPhotos } from './phone.js';

/** Goes from the ID screen's first button to the wait for an agent. */
export async function submitIdPhotos(page, firstButton = 'Start verification') {
  await press(page, firstButton);
  for (const shutter of ['Take photo', 'Take selfie']) {
    await supplyPhotos(page, () => press(page, shutter));
    await press(page, 'Use this photo');
  }
  await press(page, 'Submit for review');
  await shown(page, 'We’re checking your ID').waitFor();
}

import { setStringAsync } from 'expo-clipboard';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Error('That couldn’t be copied. Select it instead.');
}

import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const UTI_BY_MIME_TYPE = {
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

/** Opens the share sheet with a file. The browser's version downloads it. */
export async function exportFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
}

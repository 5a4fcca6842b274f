import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onSessionEnded } from '../stores/session';

const UTI_BY_MIME_TYPE = {
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
  'application/pdf': 'com.adobe.pdf',
};

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

// Not right after sharing: on Android the receiving app may read the file later.
onSessionEnded(() => {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
});

/** Opens the share sheet with a file. The browser's version downloads it. */
export async function exportFile({ name, mimeType, bytes }) {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
}

import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { DocumentOutput } from './document-output';

/** The folder where expo-print writes, so that one sweep also finds what a crash left. */
const folder = (): Directory => new Directory(Paths.cache, 'Print');

/** Android's share sheet returns before the receiving app has read the file. */
const ANDROID_READING_TIME_MS = 60_000;

const MARGINS = { top: 43, right: 43, bottom: 43, left: 43 };

function remove(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // The next launch sweeps again. Throwing here would stop this one.
  }
}

async function share(
  name: string,
  options: SharingOptions,
  fill: (file: File) => Promise<void> | void,
): Promise<void> {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  remove(file);
  try {
    await fill(file);
    await shareAsync(file.uri, options);
  } finally {
    if (Platform.OS === 'android')
      setTimeout(remove, ANDROID_READING_TIME_MS, file);
    else remove(file);
  }
}

export const documents: DocumentOutput = {
  sharePdf: (html, name) =>
    share(
      `${name}.pdf`,
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
      async (file) =>
        new File((await printToFileAsync({ html, margins: MARGINS })).uri).move(
          file,
        ),
    ),
  shareCsv: (csv, name) =>
    share(
      `${name}.csv`,
      { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
      (file) => file.write(csv),
    ),
  // iOS rejects when the member closes the print dialog.
  print: (html) =>
    printAsync({ html, margins: MARGINS }).catch((error: Error) => {
      if (!/did not complete/i.test(error.message)) throw error;
    }),
  removeTemporaryFiles: () => remove(folder()),
};

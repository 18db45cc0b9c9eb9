import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// Sizes are in points. `margins` applies to iOS; Android reads the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 36, right: 36, bottom: 36, left: 36 } };

// The receiving app may read a file after the share sheet closes, so files stay until sign-out.
const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

function prepareSharedFile(fileName) {
  getSharedDirectory().create({ idempotent: true });
  return new File(getSharedDirectory(), fileName);
}

export const sharing = {
  deleteSharedFiles() {
    if (getSharedDirectory().exists) getSharedDirectory().delete();
  },

  shareText: (message) => Share.share({ message }),

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareJson(fileName, value) {
    const file = prepareSharedFile(fileName);
    file.create({ overwrite: true });
    await file.write(JSON.stringify(value, null, 2));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};

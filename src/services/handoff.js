import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';

/**
 * Passes data to other apps.
 *
 * - `copyText(text)` writes to the clipboard.
 * - `openUrl(url)` rejects if no installed app handles the scheme.
 * - `shareFile({ fileName, bytes })` opens the share sheet. The receiving app may read the file
 *   later, so it stays in the cache until the next launch.
 */
export function createHandoffService(files) {
  return {
    copyText: (text) => Clipboard.setStringAsync(text),

    openUrl: (url) => Linking.openURL(url),

    async shareFile({ fileName, bytes }) {
      const uri = await files.writeTemporaryFile(fileName, bytes);
      await Sharing.shareAsync(uri, { mimeType: 'application/octet-stream' });
    }
  };
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from './deviceServices';

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareFile({ name, mimeType, content }) {
    // Overwriting the directory also clears a file left by a share during which the app was killed.
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({ overwrite: true });
    try {
      const file = new File(directory, name);
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    } finally {
      directory.delete();
    }
  },
};

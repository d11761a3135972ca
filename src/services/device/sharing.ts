import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile, Sharing } from './deviceServices';

/** On Android, the receiving app can read the file after the share sheet has closed. */
const FILE_RETENTION_MS = 60_000;

let removalTimer: ReturnType<typeof setTimeout> | undefined;

function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function removeSharedFiles(): void {
  try {
    getSharedDirectory().delete();
  } catch {
    // The directory is usually absent. After any other failure, the next launch tries again.
  }
}

async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  clearTimeout(removalTimer);
  try {
    const directory = getSharedDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  } finally {
    removalTimer = setTimeout(removeSharedFiles, FILE_RETENTION_MS);
  }
}

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile,
  removeSharedFiles,
};

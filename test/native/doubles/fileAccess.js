import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** react-native-file-access over a temporary directory with the layout of an app's container. */
export function createFileAccessDouble(platform) {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'hereabouts-files-'));
  const undeletablePaths = new Set();

  return {
    Dirs:
      platform === 'ios'
        ? {CacheDir: `${root}/Library/Caches`, LibraryDir: `${root}/Library`}
        : {CacheDir: `${root}/cache`, DatabaseDir: `${root}/databases`},
    FileSystem: {
      exists: async filePath => fs.existsSync(filePath),
      ls: async directory => fs.readdirSync(directory),
      async unlink(filePath) {
        if (undeletablePaths.has(filePath)) {
          throw new Error(`Failed to unlink '${filePath}'.`);
        }
        fs.unlinkSync(filePath);
      },
    },
    // Paths are relative to the container.
    controls: {
      writeFile(relativePath) {
        const filePath = `${root}/${relativePath}`;
        fs.mkdirSync(path.dirname(filePath), {recursive: true});
        fs.writeFileSync(filePath, 'content');
      },
      readFile: relativePath => fs.readFileSync(`${root}/${relativePath}`),
      listFiles: () =>
        fs
          .readdirSync(root, {recursive: true})
          .filter(name => fs.statSync(`${root}/${name}`).isFile()),
      preventRemoval: relativePath =>
        undeletablePaths.add(`${root}/${relativePath}`),
      dispose: () => fs.rmSync(root, {recursive: true}),
    },
  };
}

/** Where react-native-image-picker and react-native-share leave unencrypted files. */
function getSearchLocations(platform, Dirs) {
  if (platform === 'ios') {
    // The library has no constant for `tmp`, which is a sibling of `Library`.
    const directory = Dirs.LibraryDir.replace(/Library$/, 'tmp');
    return [{directory, namePattern: /\.(gif|jpg|png|vcf)$/}];
  }
  return [
    // The prefix also matches the full-size copy whose path the picker never returns.
    {directory: Dirs.CacheDir, namePattern: /^rn_image_picker_lib_temp_/},
    {directory: `${Dirs.CacheDir}/Download`, namePattern: /\.vcf$/},
  ];
}

/** Creates the `temporaryFiles` service from react-native-file-access. */
export function createTemporaryFiles({fileAccess, platform}) {
  const {Dirs, FileSystem} = fileAccess;

  async function listPaths({directory, namePattern}) {
    if (!(await FileSystem.exists(directory))) {
      return [];
    }
    const names = await FileSystem.ls(directory);
    return names
      .filter(name => namePattern.test(name))
      .map(name => `${directory}/${name}`);
  }

  return {
    /** Attempts every file, and rejects if one cannot be removed. */
    async removeAll() {
      const locations = getSearchLocations(platform, Dirs);
      const paths = (await Promise.all(locations.map(listPaths))).flat();
      await Promise.all(paths.map(path => FileSystem.unlink(path)));
    },
  };
}

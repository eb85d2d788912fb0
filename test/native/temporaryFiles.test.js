import {createTemporaryFiles} from '../../src/native/createTemporaryFiles';
import {createFileAccessDouble} from './doubles/fileAccess';

let files;

afterEach(() => files.dispose());

function setUpTemporaryFiles(platform, paths) {
  const fileAccess = createFileAccessDouble(platform);
  files = fileAccess.controls;
  paths.forEach(files.writeFile);
  return createTemporaryFiles({fileAccess, platform});
}

test.each([
  ['android', 'cache/rn_image_picker_lib_temp_1f2e.jpg'],
  ['android', 'cache/rn_image_picker_lib_temp_1f2e.heic'],
  ['android', 'cache/Download/contact.vcf'],
  ['ios', 'tmp/1F2E.jpg'],
  ['ios', 'tmp/1F2E.png'],
  ['ios', 'tmp/1F2E.gif'],
  ['ios', 'tmp/contact.vcf'],
])('on %s removes %s', async (platform, path) => {
  await setUpTemporaryFiles(platform, [path]).removeAll();

  expect(files.listFiles()).toEqual([]);
});

test.each([
  ['android', 'cache/http-cache/journal'],
  ['ios', 'tmp/CFNetworkDownload.tmp'],
])('on %s keeps %s', async (platform, path) => {
  await setUpTemporaryFiles(platform, [path]).removeAll();

  expect(files.listFiles()).toEqual([path]);
});

test('removes the other files and rejects when one remains', async () => {
  const temporaryFiles = setUpTemporaryFiles('ios', ['tmp/a.jpg', 'tmp/b.jpg']);
  files.preventRemoval('tmp/a.jpg');

  await expect(temporaryFiles.removeAll()).rejects.toThrow('Failed to unlink');
  expect(files.listFiles()).toEqual(['tmp/a.jpg']);
});

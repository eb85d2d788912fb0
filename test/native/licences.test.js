import packageJson from '../../package.json';
import licences from '../../src/assets/licences.json';
import lockfile from '../../package-lock.json';

test.each(Object.keys(packageJson.dependencies))(
  'lists %s with the licence of its installed version',
  name => {
    const {license} = lockfile.packages[`node_modules/${name}`];

    expect(licences).toContainEqual({name, licence: license});
  },
);

test.each(['Figtree', 'Material Design Icons', 'OpenSSL', 'SQLCipher'])(
  'lists the bundled component %s',
  name => {
    expect(licences).toContainEqual({name, licence: expect.any(String)});
  },
);

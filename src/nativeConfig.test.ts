import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const root = dirname(require.resolve('../app.json'));

// Expo's tools run in a process of their own: the preset mocks too much for them.
function node(...args) {
  const options = { cwd: root, encoding: 'utf8', stdio: 'pipe', timeout: 60_000 };
  return execFileSync(process.execPath, ['--env-file=.env', ...args], options);
}
const expo = (tool, ...args) =>
  JSON.parse(node(`node_modules/expo/bin/${tool}`, ...args, '--json'));

const config = expo('cli', 'config', '--type', 'introspect');
const { android, ios } = config._internal.modResults;

describe('Android', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = Object.keys(manifest)
    .filter((tag) => tag.startsWith('uses-permission'))
    .flatMap((tag) => manifest[tag].map(({ $ }) => $));
  const removed = permissions
    .filter((permission) => permission['tools:node'] === 'remove')
    .map((permission) => permission['android:name']);

  test('every permission is removed', () => {
    expect(removed).toContain('android.permission.INTERNET');
    expect(permissions.map((permission) => permission['android:name'])).toEqual(removed);
  });

  test('no linked module asks for a permission that is not removed', () => {
    const linked = (command) => expo('autolinking', command, '--platform', 'android');
    const { dependencies, reactNativePath } = linked('react-native-config');
    const folders = [
      join(reactNativePath, 'ReactAndroid'),
      ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
      ...linked('resolve').modules.flatMap(({ projects }) => projects.map((one) => one.sourceDir)),
    ];
    const asked = folders
      .flatMap((folder) => ['main', 'release'].map((set) => join(folder, 'src', set)))
      .map((folder) => join(folder, 'AndroidManifest.xml'))
      .filter((path) => existsSync(path))
      .flatMap((path) => [
        ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
      ])
      .map(([, name]) => name);

    // expo-file-system asks for this one, which shows that the search works.
    expect(asked).toContain('android.permission.INTERNET');
    expect(asked.filter((name) => !removed.includes(name))).toEqual([]);
  });

  test('backup is off, and extraction rules are set', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('the plugin writes rules that keep the database out of backup and transfer', () => {
    const folder = mkdtempSync(join(tmpdir(), 'extraction-rules-'));
    const runMod = `
      const config = require('./plugins/withoutDeviceTransfer')({ name: 'App', slug: 'app' });
      config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot: process.argv[1] } });`;
    try {
      node('--eval', runMod, folder);
      const path = join(folder, 'app/src/main/res/xml/data_extraction_rules.xml');
      const rules = readFileSync(path, 'utf8');
      for (const route of ['cloud-backup', 'device-transfer']) {
        const [, body] = rules.match(new RegExp(`<${route}>(.*)</${route}>`, 's'));
        const excluded = [...body.matchAll(/<exclude domain="(\w+)" path="\." \/>/g)];
        expect(excluded.map(([, domain]) => domain)).toEqual(
          expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
        );
      }
      expect(rules).not.toContain('<include');
    } finally {
      rmSync(folder, { recursive: true });
    }
  });

  test('updates are off', () => {
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});

describe('iOS', () => {
  test('no permission is described, so none can be asked for', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => /UsageDescription$/.test(key))).toEqual([]);
  });

  test('there is no entitlement, for iCloud or anything else', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('stored data is kept out of backups and file sharing', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
  });

  test('updates are off', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

test('no update client is linked', () => {
  expect(config._internal.autolinkedModules).toContain('expo');
  expect(config._internal.autolinkedModules).not.toContain('expo-updates');
});

import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  android: {
    manifest: { manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] } };
  };
  ios: { infoPlist: Record<string, unknown> };
}

let config: NativeConfig;

// The native configuration that app.json and the config plugins generate.
beforeAll(() => {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const output = execFileSync(process.execPath, cliArguments, { encoding: 'utf8', env });
  config = JSON.parse(output)._internal.modResults;
});

function listAndroidPermissions({ isRemoved }: { isRemoved: boolean }): string[] {
  return config.android.manifest.manifest['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name']!.replace('android.permission.', ''))
    .sort();
}

it('turns off Android cloud backup', () => {
  expect(config.android.manifest.manifest.application[0]?.$['android:allowBackup']).toBe('false');
});

it('declares only the Android permissions that docs/release.md explains', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('removes the unused Android permissions that libraries add', () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
  ]);
});

it('has no iOS usage text for the microphone or for background location', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
  // For finding Metro. A build phase of expo-dev-client removes it from a release.
  'NSLocalNetworkUsageDescription',
];

/** The text of the generated files that the checks read. A missing file is an empty string. */
export type NativeProjects = {
  androidManifest: string;
  libraryManifests: string[];
  xcodeProject: string;
  infoPlist: string;
  appEntitlements: string;
  widgetEntitlements: string;
};

function readFiles(directory: string, pattern: string): string[] {
  return globSync(pattern, { cwd: directory }).map((filePath) =>
    readFileSync(path.join(directory, filePath), 'utf8'),
  );
}

export function readNativeProjects(
  projectDirectory: string,
  moduleDirectory: string,
): NativeProjects {
  const readProjectFile = (pattern: string) => readFiles(projectDirectory, pattern)[0] ?? '';
  return {
    androidManifest: readProjectFile('android/app/src/main/AndroidManifest.xml'),
    libraryManifests: readFiles(moduleDirectory, '{*,@*/*}/android/src/main/AndroidManifest.xml'),
    xcodeProject: readProjectFile('ios/*.xcodeproj/project.pbxproj'),
    infoPlist: readProjectFile('ios/TsukubaStudent/Info.plist'),
    appEntitlements: readProjectFile('ios/TsukubaStudent/*.entitlements'),
    widgetEntitlements: readProjectFile('ios/ExpoWidgetsTarget/*.entitlements'),
  };
}

/** Gradle merges each library's permissions into the app's, except those that the app removes. */
function listAndroidPermissions({ androidManifest, libraryManifests }: NativeProjects): string[] {
  const tags =
    [androidManifest, ...libraryManifests].join('').match(/<uses-permission[^>]*>/g) ?? [];
  const getName = (tag: string) => /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name));
}

function comparePermissions(actual: string[], expected: string[]): string[] {
  return [
    ...actual
      .filter((name) => !expected.includes(name))
      .map((name) => `Unexpected permission ${name}.`),
    ...expected
      .filter((name) => !actual.includes(name))
      .map((name) => `Missing permission ${name}.`),
  ];
}

function findAppGroup(entitlements: string): string | undefined {
  return /<string>(group\.[^<]+)<\/string>/.exec(entitlements)?.[1];
}

export function listNativeProblems(projects: NativeProjects): string[] {
  const { androidManifest, xcodeProject, infoPlist, appEntitlements, widgetEntitlements } =
    projects;
  const appGroup = findAppGroup(appEntitlements);
  const requirements = [
    {
      isMet: xcodeProject.includes('com.apple.product-type.app-extension'),
      problem: 'The Xcode project has no widget target.',
    },
    {
      isMet: appGroup !== undefined && appGroup === findAppGroup(widgetEntitlements),
      problem: 'The iOS app and its widget share no app group.',
    },
    {
      isMet: !appEntitlements.includes('aps-environment'),
      problem: 'The iOS app is entitled to remote notifications.',
    },
    {
      isMet: androidManifest.includes('android.appwidget.action.APPWIDGET_UPDATE'),
      problem: 'The Android manifest has no widget receiver.',
    },
    {
      isMet: androidManifest.includes('android:allowBackup="false"'),
      problem: 'The Android manifest allows automatic backups.',
    },
  ];
  return [
    ...requirements.filter(({ isMet }) => !isMet).map(({ problem }) => problem),
    ...comparePermissions(listAndroidPermissions(projects), EXPECTED_ANDROID_PERMISSIONS),
    ...comparePermissions(
      infoPlist.match(/NS\w+UsageDescription/g) ?? [],
      EXPECTED_IOS_PERMISSIONS,
    ),
  ];
}

import { expect, it } from 'vitest';

import { listNativeProblems, type NativeProjects } from './native-projects.mts';

const EMPTY_PROJECTS: NativeProjects = {
  androidManifest: '',
  libraryManifests: [],
  xcodeProject: '',
  infoPlist: '',
  appEntitlements: '',
  widgetEntitlements: '',
};
const MICROPHONE_TAG = '<uses-permission android:name="android.permission.RECORD_AUDIO"/>';
const MICROPHONE_PROBLEM = 'Unexpected permission android.permission.RECORD_AUDIO.';

it.each([
  'The Xcode project has no widget target.',
  'The iOS app and its widget share no app group.',
  'The Android manifest has no widget receiver.',
  'Missing permission android.permission.SCHEDULE_EXACT_ALARM.',
])('reports for empty projects: %s', (problem) => {
  expect(listNativeProblems(EMPTY_PROJECTS)).toContain(problem);
});

it('reports different app groups', () => {
  const problems = listNativeProblems({
    ...EMPTY_PROJECTS,
    appEntitlements: '<string>group.one</string>',
    widgetEntitlements: '<string>group.two</string>',
  });

  expect(problems).toContain('The iOS app and its widget share no app group.');
});

it('reports a permission that a library adds', () => {
  const problems = listNativeProblems({ ...EMPTY_PROJECTS, libraryManifests: [MICROPHONE_TAG] });

  expect(problems).toContain(MICROPHONE_PROBLEM);
});

it("accepts a library's permission that the app removes", () => {
  const problems = listNativeProblems({
    ...EMPTY_PROJECTS,
    androidManifest: MICROPHONE_TAG.replace('/>', ' tools:node="remove"/>'),
    libraryManifests: [MICROPHONE_TAG],
  });

  expect(problems).not.toContain(MICROPHONE_PROBLEM);
});

it('reports an unexpected iOS permission', () => {
  const problems = listNativeProblems({
    ...EMPTY_PROJECTS,
    infoPlist: '<key>NSMotionUsageDescription</key>',
  });

  expect(problems).toContain('Unexpected permission NSMotionUsageDescription.');
});

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';
import { appScheme, widgetName } from './src/platform/widget/identifiers.json';

const APPLICATION_ID = 'app.tsukubastudent';
const ACCENT_COLOR = '#6132D4';
const BACKGROUND_COLORS = { light: '#F5F4F9', dark: '#0C0B10' };

const TEXT = {
  en: {
    appName: 'Tsukuba Student',
    camera: 'Take a photo to attach to an event. It stays on this device.',
    photos: 'Choose a photo to attach to an event. It stays on this device.',
    location: 'Show where you are on the food map. Your position stays on this device.',
  },
  ja: {
    appName: 'つくば学生',
    camera: '予定に添付する写真を撮るために使います。写真はこの端末の中だけに保存されます。',
    photos: '予定に添付する写真を選ぶために使います。写真はこの端末の中だけに保存されます。',
    location: '地図に現在地を表示するために使います。位置情報が送信されることはありません。',
  },
};

// Neither widget plugin translates the text of the system's widget picker.
const WIDGET_LABEL = '次の授業 / Next class';
const WIDGET_DESCRIPTION = '次の授業と教室を表示します。 Your next class and its room.';

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: widgetName,
      label: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      minWidth: '110dp',
      minHeight: '110dp',
      targetCellWidth: 2,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      previewImage: './assets/icons/widget-preview.png',
      // The shortest period that Android allows.
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const iosWidgets = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: widgetName,
      displayName: WIDGET_LABEL,
      description: WIDGET_DESCRIPTION,
      ios: {
        supportedFamilies: [
          'systemSmall',
          'systemMedium',
          'accessoryRectangular',
          'accessoryInline',
        ],
        contentMarginsDisabled: true,
      },
    },
  ],
};

function createLocale({ appName, camera, photos, location }: typeof TEXT.en) {
  return {
    ios: {
      CFBundleDisplayName: appName,
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSLocationWhenInUseUsageDescription: location,
    },
    android: { app_name: appName },
  };
}

function assertReleaseApiUrl(): void {
  // A development build bundles the iOS widget's runtime in production mode too.
  const isRelease =
    process.env.NODE_ENV === 'production' && process.env.APP_VARIANT !== 'development';
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (isRelease && URL.parse(apiUrl)?.protocol !== 'https:') {
    throw new Error(
      `EXPO_PUBLIC_API_URL: a release build requires an HTTPS address, received "${apiUrl}".`,
    );
  }
}

export default function createConfig(): ExpoConfig {
  assertReleaseApiUrl();
  return {
    name: TEXT.en.appName,
    slug: 'tsukuba-student',
    version,
    scheme: appScheme,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/icon.png',
    locales: { en: createLocale(TEXT.en), ja: createLocale(TEXT.ja) },
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      icon: { light: './assets/icons/icon.png', dark: './assets/icons/icon-dark.png' },
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: [
          {
            NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
            // The reason code for sharing data with a widget through an app group.
            NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
          },
        ],
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        backgroundImage: './assets/icons/adaptive-background.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.USE_LOCATION_BUTTON',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      'expo-router',
      'expo-background-task',
      '@maplibre/maplibre-react-native',
      ['expo-localization', { supportedLocales: ['ja', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash.png',
          imageWidth: 160,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: {
            image: './assets/icons/splash-dark.png',
            backgroundColor: BACKGROUND_COLORS.dark,
          },
        },
      ],
      [
        'expo-notifications',
        {
          icon: './assets/icons/notification.png',
          color: ACCENT_COLOR,
          enableRemoteNotifications: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: TEXT.en.camera,
          photosPermission: TEXT.en.photos,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: TEXT.en.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-widgets', iosWidgets],
      ['react-native-android-widget', androidWidgets],
    ],
  };
}

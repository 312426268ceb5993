import linkedPaths from '@tresse/contract/linked-paths.json';
import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'app.tresse';
const MAPS_KEY = process.env.GOOGLE_MAPS_API_KEY;
const FIREBASE_FILE = process.env.GOOGLE_SERVICES_JSON;
const API_URL = process.env.EXPO_PUBLIC_API_URL;

const server = API_URL ? new URL(API_URL) : undefined;
/** Links to the server's pages open in the app. Phones verify that over https only. */
const linkHost = server?.protocol === 'https:' ? server.hostname : undefined;
// A built app has no development machine to fall back on, and Android refuses it plain http.
if (process.env.EAS_BUILD_PROFILE && !linkHost) {
  throw new Error('A build needs EXPO_PUBLIC_API_URL, the https address of your server.');
}

const INDIGO = '#332C85';

const reasons = {
  en: {
    NSCameraUsageDescription:
      'Tresse uses the camera to take the photos you add to a profile, a booking, a review or a message.',
    NSPhotoLibraryUsageDescription:
      'Tresse uses the photos you choose for a profile, a booking, a review or a message.',
    NSLocationWhenInUseUsageDescription: 'Tresse uses your location to find stylists near you.',
    NSMotionUsageDescription: 'Tresse does not use your motion or fitness activity.',
    NSCalendarsUsageDescription: 'Tresse adds the appointments you choose to your calendar.',
    NSRemindersUsageDescription: 'Tresse does not use your reminders.',
  },
  fr: {
    NSCameraUsageDescription:
      'Tresse utilise l’appareil photo pour les images que vous ajoutez à un profil, un rendez-vous, un avis ou un message.',
    NSPhotoLibraryUsageDescription:
      'Tresse utilise les photos que vous choisissez pour un profil, un rendez-vous, un avis ou un message.',
    NSLocationWhenInUseUsageDescription:
      'Tresse utilise votre position pour trouver des stylistes près de vous.',
    NSMotionUsageDescription:
      'Tresse n’utilise pas vos données de mouvement ni d’activité physique.',
    NSCalendarsUsageDescription:
      'Tresse ajoute à votre calendrier les rendez-vous que vous choisissez.',
    NSRemindersUsageDescription: 'Tresse n’utilise pas vos rappels.',
  },
};

const config: ExpoConfig = {
  name: 'Tresse',
  slug: 'tresse',
  scheme: 'tresse',
  version: '0.1.0',
  icon: './assets/icon.png',
  primaryColor: INDIGO,
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: reasons.en }, fr: { ios: reasons.fr } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would carry one phone's cached messages and addresses to another.
    allowBackup: false,
    googleServicesFile: FIREBASE_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INDIGO,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The calendar's own form adds an appointment, and needs neither.
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: linkedPaths.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { bundler: 'metro', output: 'single', lang: 'fr', favicon: './assets/favicon.png' },
  extra: {
    hasMapsKey: Boolean(MAPS_KEY),
    hasFirebase: Boolean(FIREBASE_FILE),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true, default: false } }],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    // From Android 12 a move to a new phone ignores `allowBackup`, and obeys this plugin's rules.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: INDIGO }],
    ['react-native-maps', { androidGoogleMapsApiKey: MAPS_KEY }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FAF9F7',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#161419' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: reasons.en.NSCameraUsageDescription,
        photosPermission: reasons.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: reasons.en.NSCalendarsUsageDescription,
        // Never asked for, but the module can, so the App Store requires a reason.
        remindersPermission: reasons.en.NSRemindersUsageDescription,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: reasons.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never asked for, but the module links Core Motion, so the App Store requires a reason.
        motionUsagePermission: reasons.en.NSMotionUsageDescription,
      },
    ],
  ],
};

export default config;

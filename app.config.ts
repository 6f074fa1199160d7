import type { ExpoConfig } from 'expo/config';

const variants = {
  development: { name: 'Hostkeel (Dev)', id: 'app.hostkeel.mobile.dev' },
  preview: { name: 'Hostkeel (Preview)', id: 'app.hostkeel.mobile.preview' },
  production: { name: 'Hostkeel', id: 'app.hostkeel.mobile' },
};

const variant = process.env.APP_VARIANT || 'production';
if (!Object.hasOwn(variants, variant)) {
  throw new Error(`APP_VARIANT must be one of: ${Object.keys(variants).join(', ')}.`);
}
const { name, id } = variants[variant as keyof typeof variants];

const permissionTexts = {
  en: {
    NSFaceIDUsageDescription: 'Face ID unlocks Hostkeel when the app lock is on.',
    NSLocalNetworkUsageDescription: 'Needed only to reach a server on your own network.',
    NSPhotoLibraryUsageDescription: 'Lets you choose photos to upload to your server.',
  },
  es: {
    NSFaceIDUsageDescription: 'Face ID desbloquea Hostkeel cuando el bloqueo está activado.',
    NSLocalNetworkUsageDescription: 'Solo hace falta para acceder a un servidor de tu propia red.',
    NSPhotoLibraryUsageDescription: 'Te permite elegir fotos para subirlas a tu servidor.',
  },
};

// The template and some libraries ask for these, for features that Hostkeel does not use.
const unusedPermissions = [
  'ACCESS_WIFI_STATE',
  'CHANGE_NETWORK_STATE',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name,
  slug: 'hostkeel',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, es: { ios: permissionTexts.es } },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    infoPlist: { ...permissionTexts.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: id,
    allowBackup: false,
    blockedPermissions: unusedPermissions.map((permission) => `android.permission.${permission}`),
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
    },
  },
  web: { output: 'single', favicon: './assets/badge.png' },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: variant === 'development' }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    'expo-local-authentication',
    'expo-secure-store',
    'expo-mail-composer',
    [
      'expo-splash-screen',
      {
        image: './assets/badge.png',
        imageWidth: 120,
        backgroundColor: '#F9FAFB',
        dark: { backgroundColor: '#12121A' },
      },
    ],
  ],
};

export default config;

import type { ConfigContext, ExpoConfig } from "expo/config";

const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON;
const iosFirebaseFile = process.env.GOOGLE_SERVICE_INFO_PLIST;

// These stop a prebuild that has no Firebase file. react-native.config.js links the native code.
const firebasePlugins: NonNullable<ExpoConfig["plugins"]> = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: androidFirebaseFile },
    ios: { ...config.ios, googleServicesFile: iosFirebaseFile },
    plugins: [
      ...(config.plugins ?? []),
      // Not in app.json, which the project in dev/ shares: the path would not resolve from there.
      "./plugins/with-storage-limit.ts",
      ...(androidFirebaseFile || iosFirebaseFile ? firebasePlugins : []),
    ],
  };
}

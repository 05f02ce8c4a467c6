import type { ConfigContext, ExpoConfig } from "expo/config";

import firebaseFiles from "./plugins/firebase-files";

// These stop a prebuild that has no Firebase file. react-native.config.js links the native code.
const firebasePlugins: NonNullable<ExpoConfig["plugins"]> = [
  "@react-native-firebase/app",
  "@react-native-firebase/crashlytics",
  ["expo-build-properties", { ios: { useFrameworks: "dynamic" } }],
];

export default function appConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: firebaseFiles.android },
    ios: { ...config.ios, googleServicesFile: firebaseFiles.ios },
    plugins: [
      ...(config.plugins ?? []),
      // Not in app.json, which the project in dev/ shares: the path would not resolve from there.
      "./plugins/with-storage-limit.ts",
      ...(firebaseFiles.android || firebaseFiles.ios ? firebasePlugins : []),
    ],
  };
}

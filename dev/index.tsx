import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { Root } from "@/root";
import type { Services } from "@/services/interfaces";
import { createServerClients } from "@/services/server-clients";

import { createBrowserBackupStore } from "./browser-backup-store";
import { createDevCoverSource } from "./cover-source";
import { createFileBackupStore } from "./file-backup-store";

const isBrowser = Platform.OS === "web";

// The host that Metro was reached at, so that a phone on the same network finds the server too.
const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:8787`;

const services: Services = {
  ...createServerClients(serverUrl, Platform.OS),
  coverSource: createDevCoverSource(serverUrl),
  backupStore: isBrowser ? createBrowserBackupStore() : createFileBackupStore(),
  crashReporter: { report: (code, error) => console.warn(`Crash report (${code}):`, error) },
};

registerRootComponent(() => <Root services={services} />);

import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { Root } from "@/root";
import { startCrashReports } from "@/services/crashlytics";
import type { Services } from "@/services/interfaces";
import { createServerClients } from "@/services/server-clients";

const serverUrl = process.env.EXPO_PUBLIC_API_URL;

// A build hands its cover source and backup store in here. See docs/providers.md.
const services: Services = {
  ...(serverUrl && createServerClients(serverUrl, Platform.OS)),
  crashReporter: startCrashReports(),
};

registerRootComponent(() => <Root services={services} />);

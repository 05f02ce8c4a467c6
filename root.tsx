import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactNode } from "react";

import { AppProviders } from "@/components/shell/app-providers";
import type { Services } from "@/services/interfaces";
import { device } from "@/store/device";
import { createLogStore } from "@/store/log-store";

const routes = require.context("./app");

// It stays up until the log is read, so that no empty library flashes by.
void preventAutoHideAsync();

export function Root({ services }: { services: Services }): ReactNode {
  const [store] = useState(() => createLogStore({ device, services }));
  return (
    <AppProviders store={store}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}

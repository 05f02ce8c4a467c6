import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PALETTES } from "@/constants/theme";
import { LogContext } from "@/hooks/use-log";
import { useLogLifecycle } from "@/hooks/use-log-lifecycle";
import { PaletteContext } from "@/hooks/use-palette";
import type { LogStore } from "@/store/log-store";

// Each screen shows its own offline state and Retry, and no answer is worth keeping.
const queries = {
  networkMode: "always",
  retry: false,
  gcTime: 0,
  refetchOnWindowFocus: false,
} as const;

interface AppProvidersProps {
  store: LogStore;
  children: ReactNode;
}

export function AppProviders({ store, children }: AppProvidersProps): ReactNode {
  const palette = PALETTES[useColorScheme() === "dark" ? "dark" : "light"];
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: { queries } }));
  useLogLifecycle(store);

  return (
    <LogContext value={store}>
      <PaletteContext value={palette}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </QueryClientProvider>
      </PaletteContext>
    </LogContext>
  );
}

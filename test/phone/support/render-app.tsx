import { act, renderRouter, screen, userEvent } from "expo-router/testing-library";

import { AppProviders } from "@/components/shell/app-providers";
import type { Log } from "@/model";
import type { Services } from "@/services/interfaces";

import { createSeededStorage, createTestStore } from "../../support/store";

/** Runs pending promises and zero-delay timers. */
export const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(1));

export async function renderApp(log: Log, initialUrl = "/", services: Services = {}) {
  jest.clearAllMocks();
  const store = createTestStore(await createSeededStorage(log), services);
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <AppProviders store={store}>{children}</AppProviders>,
  });
  await flushUpdates();
  return { getLog: () => store.state.getState().log };
}

/** Presses each named button in order. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await userEvent.press(await screen.findByRole("button", { name }));
    await flushUpdates();
  }
}

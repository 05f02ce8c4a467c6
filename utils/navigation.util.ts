import { router } from "expo-router";
import { Keyboard } from "react-native";

/** `navigate`, not `push`, so that a double tap opens one screen. */
export function openEntry(id: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: "/entry/[id]", params: { id } });
}

export function openSeries(id: string): void {
  Keyboard.dismiss();
  router.navigate({ pathname: "/series/[id]", params: { id } });
}

export function openLibrary(): void {
  router.dismissTo("/");
}

/** A screen that was opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

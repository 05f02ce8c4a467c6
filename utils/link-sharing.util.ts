import * as Sharing from "expo-sharing";
import { Platform, Share } from "react-native";

/** False in a browser with no share sheet. */
export function canShareLinks(): Promise<boolean> {
  return Sharing.isAvailableAsync();
}

export async function shareLink(url: string): Promise<void> {
  // On Android, expo-sharing accepts only files.
  const sharing =
    Platform.OS === "android" ? Share.share({ message: url }) : Sharing.shareAsync(url);
  // A browser rejects when the user closes its sheet.
  await sharing.catch(() => undefined);
}

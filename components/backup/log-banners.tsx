import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "@/components/ui/banner";
import { TextButton } from "@/components/ui/buttons";
import { GAP, SMALL_GAP } from "@/constants/theme";
import { useFileExport } from "@/hooks/use-file-export";
import { useActions, useLogState } from "@/hooks/use-log";

import { TakeBackBanner } from "./take-back-banner";

/** What the user should know about the stored log. Below the list, so that no row moves as one goes. */
export function LogBanners(): ReactNode {
  const saveFailed = useLogState((state) => state.saveFailed);
  const isDamaged = useLogState(({ log }) => log.ledger.damaged);
  const wasReplaced = useLogState(({ replaced }) => replaced !== null);
  const { dismissDamage } = useActions();
  const { saveBackup, saveSetAside } = useFileExport();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, GAP);
  if (!saveFailed && !isDamaged && !wasReplaced) return null;

  return (
    <View style={[styles.banners, { paddingBottom }]}>
      {saveFailed && (
        <Banner
          look="danger"
          text="The device's storage is full or failing, so your latest changes aren't stored yet. Free some space before you close the app."
        >
          <TextButton label="Save backup file" onPress={saveBackup} />
        </Banner>
      )}
      {isDamaged && (
        <Banner
          look="danger"
          text="Part of your stored log was damaged. What could be read is here, and the rest was set aside. If a title is missing, restore a backup in Settings."
        >
          <TextButton label="Save damaged part" onPress={saveSetAside} />
          <TextButton label="Dismiss" onPress={dismissDamage} />
        </Banner>
      )}
      <TakeBackBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SMALL_GAP, paddingHorizontal: GAP, paddingTop: SMALL_GAP },
});

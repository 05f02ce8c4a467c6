import { openURL } from "expo-linking";
import { useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { useActions } from "@/hooks/use-log";
import { useNewerRelease } from "@/hooks/use-newer-release";
import { showNotice } from "@/hooks/use-notice";

export function UpdateDialog(): ReactNode {
  const release = useNewerRelease();
  const { changeSettings } = useActions();
  const [hasLeftToUpdate, setHasLeftToUpdate] = useState(false);
  if (!release || hasLeftToUpdate) return null;

  return (
    <ConfirmDialog
      title="A newer version is available"
      text={`Hyakulog ${release.version} is out. Your log stays as it is.`}
      confirmLabel="Update"
      cancelLabel="Later"
      onConfirm={() => {
        setHasLeftToUpdate(true);
        openURL(release.updateUrl).catch(() => showNotice("The store couldn't be opened"));
      }}
      onCancel={() => changeSettings({ dismissedVersion: release.version })}
    />
  );
}

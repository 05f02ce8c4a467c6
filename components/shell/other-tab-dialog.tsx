import type { ReactNode } from "react";

import { PillButton } from "@/components/ui/buttons";
import { Dialog } from "@/components/ui/dialog";
import { useActions } from "@/hooks/use-log";

export function OtherTabDialog(): ReactNode {
  const { open } = useActions();
  return (
    <Dialog
      title="Your log changed in another tab"
      text="This tab has paused, so that it can't undo those changes."
    >
      <PillButton label="Continue here" look="filled" onPress={open} />
    </Dialog>
  );
}

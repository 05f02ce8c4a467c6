import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { TextButton } from "@/components/ui/buttons";
import { useActions, useLogState } from "@/hooks/use-log";
import { showNotice } from "@/hooks/use-notice";
import { countOf } from "@/model";

export function TakeBackBanner(): ReactNode {
  const replaced = useLogState((state) => state.replaced);
  const { bringBack } = useActions();
  if (!replaced) return null;

  async function takeBack(): Promise<void> {
    showNotice((await bringBack()) ? "Earlier log is back" : "Storage failed. Nothing changed");
  }

  const earlier =
    replaced.titles === 0 ? "an empty log" : `your earlier ${countOf(replaced.titles, "title")}`;
  return (
    <Banner text={`Until your next edit, you can go back to ${earlier}.`}>
      <TextButton label={`Take back ${replaced.by}`} onPress={takeBack} />
    </Banner>
  );
}

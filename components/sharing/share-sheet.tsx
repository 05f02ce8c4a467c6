import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { PillButton } from "@/components/ui/buttons";
import { Footnote } from "@/components/ui/group";
import { Sheet } from "@/components/ui/sheet";
import { useLinkMaking } from "@/hooks/use-link-making";
import { useServices } from "@/hooks/use-log";
import type { ShareDraft } from "@/model";

import { LinkAddress } from "./link-address";
import { SharePreview } from "./share-preview";

interface ShareSheetProps {
  title: string;
  draft: ShareDraft;
  onClose: () => void;
  /** The preview and the choices. */
  children: ReactNode;
}

export function ShareSheet({ title, draft, onClose, children }: ShareSheetProps): ReactNode {
  const { shareApi } = useServices();
  const { made, isBusy, hasFailed, create } = useLinkMaking(draft);

  return (
    <Sheet title={title} onClose={onClose}>
      {made ? (
        <>
          <SharePreview items={made.items} />
          <LinkAddress url={made.url} />
          <Footnote>You can revoke it at any time in Settings, under Manage shared links.</Footnote>
        </>
      ) : (
        <>
          {children}
          {hasFailed ? (
            <Banner look="danger" text="Couldn't create link" />
          ) : (
            <Footnote>
              {shareApi
                ? "Anyone with the link can open it until you revoke it. Later edits don't change it."
                : "Sharing is unavailable, since this version of Hyakulog has no server."}
            </Footnote>
          )}
          <PillButton
            label={hasFailed ? "Retry" : "Create link"}
            look="filled"
            isBusy={isBusy}
            disabled={!shareApi || draft.items.length === 0}
            onPress={create}
          />
        </>
      )}
    </Sheet>
  );
}

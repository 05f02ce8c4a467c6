import { useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { LongList } from "@/components/ui/long-list";
import { Message } from "@/components/ui/message";
import { useActions, useLogState } from "@/hooks/use-log";
import { listedLinks, type SharedLink } from "@/model";

import { LinkContentsSheet } from "./link-contents-sheet";
import { LinkRow } from "./link-row";

export function LinkList(): ReactNode {
  const links = listedLinks(useLogState(({ log }) => log.links));
  const { revokeLink } = useActions();
  const [viewed, setViewed] = useState<SharedLink | null>(null);
  const [doomed, setDoomed] = useState<SharedLink | null>(null);

  if (links.length === 0) {
    return (
      <Message
        glyph="link"
        title="No shared links"
        detail="Share a card from a title's menu, or the list from the library. Each link shows here until you revoke it."
      />
    );
  }
  return (
    <>
      <LongList
        data={links}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LinkRow link={item} onView={setViewed} onRevoke={setDoomed} />}
      />
      {viewed && <LinkContentsSheet link={viewed} onClose={() => setViewed(null)} />}
      {doomed && (
        <ConfirmDialog
          title="Revoke this link?"
          text={`The link to “${doomed.label}” stops working for everyone, for good.`}
          confirmLabel="Revoke"
          look="danger"
          onConfirm={() => {
            setDoomed(null);
            void revokeLink(doomed.id);
          }}
          onCancel={() => setDoomed(null)}
        />
      )}
    </>
  );
}

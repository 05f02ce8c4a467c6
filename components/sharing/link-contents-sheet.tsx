import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { TextButton } from "@/components/ui/buttons";
import { Sheet } from "@/components/ui/sheet";
import { useServices } from "@/hooks/use-log";
import type { SharedLink } from "@/model";

import { LinkAddress } from "./link-address";
import { SharePreview } from "./share-preview";

const GONE = {
  revoked: "This link was revoked",
  unknown: "The server holds nothing under this link.",
};

export function LinkContentsSheet({
  link,
  onClose,
}: {
  link: SharedLink;
  onClose: () => void;
}): ReactNode {
  const { shareApi } = useServices();
  const {
    data: lookup,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ["share", link.id],
    queryFn: async () => (await shareApi?.get(link.id)) ?? null,
  });

  function contents(): ReactNode {
    if (lookup?.state === "live") return <SharePreview items={lookup.share.items} />;
    if (lookup) return <Banner look="plan" text={GONE[lookup.state]} />;
    if (isFetching) return <Banner look="neutral" text="Loading what it shows…" />;
    return (
      <Banner look="danger" text="Couldn't load what it shows">
        <TextButton label="Retry" onPress={refetch} />
      </Banner>
    );
  }

  return (
    <Sheet title={link.kind === "card" ? "Shared card" : "Shared list"} onClose={onClose}>
      {contents()}
      <LinkAddress url={link.url} />
    </Sheet>
  );
}

import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import type { ShareItem } from "@/contract/share";
import type { ShareDraft } from "@/model";

import { useActions } from "./use-log";

interface LinkMaking {
  made: { url: string | null; items: ShareItem[] } | null;
  isBusy: boolean;
  hasFailed: boolean;
  create: () => void;
}

function choicesOf({ entryIds, includeScore, includeNote }: ShareDraft): string {
  return JSON.stringify([entryIds, includeScore, includeNote]);
}

export function useLinkMaking(draft: ShareDraft): LinkMaking {
  const { createLink, revokeLink } = useActions();
  const [made, setMade] = useState<LinkMaking["made"]>(null);
  const onScreen = useRef(draft);
  useEffect(() => {
    onScreen.current = draft;
  }, [draft]);

  const { mutate, isPending, isError } = useMutation({
    mutationFn: createLink,
    networkMode: "always",
    onSuccess({ id, url }, sent) {
      // A choice was changed while the request was out, so this link shows what the user took back.
      if (choicesOf(sent) !== choicesOf(onScreen.current)) void revokeLink(id);
      else setMade({ url, items: sent.items });
    },
  });
  return { made, isBusy: isPending, hasFailed: isError, create: () => mutate(draft) };
}

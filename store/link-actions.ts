import { mergeLinks, type ShareDraft, type SharedLink } from "@/model";

import type { StoreParts } from "./keeper";
import { oneAtATime } from "./one-at-a-time";

export interface LinkActions {
  /** Resolves once the link's secret is stored, and rejects with nothing stored. */
  createLink(draft: ShareDraft): Promise<SharedLink>;
  revokeLink(slug: string): Promise<void>;
  retryRevokes(): Promise<void>;
  /** Asks the server about links that may have been revoked since a backup was made. */
  verifyLinks(links: readonly SharedLink[]): Promise<void>;
}

interface Attempt {
  draftText: string;
  secret: string;
  inFlight: Promise<SharedLink> | null;
}

export function createLinkActions({ state, keeper, device, services }: StoreParts): LinkActions {
  const { shareApi } = services;
  const inTurn = oneAtATime();
  let attempt: Attempt | null = null;

  function mark(slug: string, fields: Partial<SharedLink>): Promise<boolean> {
    return keeper.change(({ links }) => ({
      links: links.map((link) => (link.id === slug ? { ...link, ...fields } : link)),
    }));
  }

  function markRevoked(slug: string): Promise<boolean> {
    return mark(slug, { revoked: true, pendingRevoke: false });
  }

  async function publish({ items, ...about }: ShareDraft, secret: string): Promise<SharedLink> {
    if (!shareApi) throw new Error("This build has no server");
    const revokeHash = await device.sha256(secret);
    const { slug, url } = await shareApi.create({ kind: about.kind, items, revokeHash });
    // The secret is spent either way: stored with its link, or revoked below.
    if (attempt?.secret === secret) attempt = null;

    const link: SharedLink = {
      ...about,
      id: slug,
      url,
      revokeSecret: secret,
      createdAt: new Date().toISOString(),
      revoked: false,
      pendingRevoke: false,
    };
    if (await keeper.change(({ links }) => ({ links: mergeLinks(links, [link]) }))) return link;

    await keeper.note(({ links }) => ({ links: links.filter(({ id }) => id !== slug) }));
    // If this fails too, the share is left where nobody has its address.
    shareApi.revoke(slug, secret).catch(() => undefined);
    throw new Error("The link's secret couldn't be stored");
  }

  function retryRevokes(): Promise<void> {
    return inTurn(async () => {
      if (!shareApi) return;
      const { links } = state.getState().log;
      await Promise.allSettled(
        links
          .filter(({ pendingRevoke, revoked }) => pendingRevoke && !revoked)
          .map(async ({ id, revokeSecret }) => {
            await shareApi.revoke(id, revokeSecret);
            await markRevoked(id);
          }),
      );
    });
  }

  return {
    createLink(draft) {
      // The same secret gives the same link, so a retry makes no second one. Any other draft gets
      // a new secret, so that it can't be handed the link of a first try that arrived late.
      const draftText = JSON.stringify(draft);
      if (attempt?.draftText !== draftText) {
        attempt = { draftText, secret: device.newSecret(), inFlight: null };
      }
      const current = attempt;
      current.inFlight ??= publish(draft, current.secret).finally(() => (current.inFlight = null));
      return current.inFlight;
    },

    async revokeLink(slug) {
      await mark(slug, { pendingRevoke: true });
      await retryRevokes();
    },

    retryRevokes,

    async verifyLinks(links) {
      for (const { id } of links.filter(({ revoked }) => !revoked)) {
        const lookup = await shareApi?.get(id).catch(() => undefined);
        if (lookup?.state === "revoked") await markRevoked(id);
      }
    },
  };
}

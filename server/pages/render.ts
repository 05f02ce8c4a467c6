import path from "node:path";

import { Eta } from "eta";

import type { ShareItem, ShareRecord } from "../../contract/share";
import type { Settings } from "../settings";
import { shareUrl } from "../shares/url";
import { allowedCover } from "./covers";
import type { Page } from "./page";

export const ASSETS_FOLDER = path.join(__dirname, "assets");

const TITLES_IN_PREVIEW = 3;

const NOTICES = {
  revoked: {
    status: 410,
    title: "This link was revoked",
    text: "The person who shared it has taken it back, and what it showed has been deleted.",
  },
  unknown: {
    status: 404,
    title: "Link not found",
    text: "Check that the whole address was copied, or ask for the link again.",
  },
  unavailable: {
    status: 503,
    title: "This link can’t be opened right now",
    text: "The trouble is on our side. Try again in a minute.",
  },
};

type NoticeName = keyof typeof NOTICES;

export interface Renderer {
  share(share: ShareRecord): Page;
  notices: Record<NoticeName, Page>;
}

const eta = new Eta({ views: path.join(__dirname, "views"), cache: true, rmWhitespace: true });

export function createRenderer({
  publicUrl,
  coverOrigins,
}: Pick<Settings, "publicUrl" | "coverOrigins">): Renderer {
  const assets = new URL(shareUrl(publicUrl, "assets")).pathname;

  function render(view: string, status: number, data: object): Page {
    return { status, html: Buffer.from(eta.render(view, { assets, ...data })) };
  }

  function notice(name: NoticeName): Page {
    return render("notice", NOTICES[name].status, { name, ...NOTICES[name] });
  }

  return {
    share({ slug, kind, items: stored }): Page {
      const items = stored.map((item) => ({
        ...item,
        coverUrl: allowedCover(item.coverUrl, coverOrigins),
      }));
      const { title, description } = kind === "card" ? describeCard(items) : describeList(items);
      const image = items.find(({ coverUrl }) => coverUrl)?.coverUrl;
      const preview = { description, image, url: shareUrl(publicUrl, slug) };
      return render(kind, 200, { title, preview, items });
    },
    notices: {
      revoked: notice("revoked"),
      unknown: notice("unknown"),
      unavailable: notice("unavailable"),
    },
  };
}

/** Chats keep a preview after the revoke, so it is made from titles alone. */
type Describe = (items: Pick<ShareItem, "title">[]) => { title: string; description: string };

const describeCard: Describe = ([{ title }]) => ({
  title,
  description: "A card shared from a private anime log.",
});

const describeList: Describe = (items) => {
  const named = items.slice(0, TITLES_IN_PREVIEW).map(({ title }) => title);
  const others = items.length - named.length;
  return {
    title: `A list of ${items.length} anime`,
    description: named.join(" · ") + (others > 0 ? ` and ${others} more` : ""),
  };
};

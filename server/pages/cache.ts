import { LRUCache } from "lru-cache";

import type { ShareStore } from "../shares/store";
import { withCompression, type Page } from "./page";
import type { Renderer } from "./render";

const MAX_PAGES = 5000;
const MAX_BYTES = 32 * 1024 * 1024;

/**
 * A share never changes, so its page is rendered once. Whether it is still live is never kept:
 * each visit asks the database, so a revoke through any instance holds here at once.
 */
export function createPageCache(
  shares: Pick<ShareStore, "find" | "isLive">,
  renderer: Renderer,
): (slug: string) => Promise<Page> {
  const pages = new LRUCache<string, Page>({
    max: MAX_PAGES,
    maxSize: MAX_BYTES,
    sizeCalculation: ({ html, gzipped }) => html.length + (gzipped?.length ?? 0),
  });

  return async (slug) => {
    const kept = pages.get(slug);
    if (kept && (await shares.isLive(slug))) return kept;
    pages.delete(slug);

    const share = await shares.find(slug);
    if (typeof share === "string") return renderer.notices[share];
    const page = await withCompression(renderer.share(share));
    pages.set(slug, page);
    return page;
  };
}

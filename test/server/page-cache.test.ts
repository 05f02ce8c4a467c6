import { createPageCache } from "@/server/pages/cache";
import { createRenderer } from "@/server/pages/render";

import { shareItem } from "../support/shares";

function cacheOfPages(bytes: number) {
  const render = jest.fn(() => ({ status: 200, html: Buffer.alloc(bytes) }));
  const pageFor = createPageCache(
    {
      find: async (slug) => ({ slug, kind: "card", items: [shareItem()], createdAt: "" }),
      isLive: async () => true,
    },
    { ...createRenderer({ publicUrl: "https://hyakulog.test", coverOrigins: [] }), share: render },
  );
  return { pageFor, render };
}

test.each([
  ["5,000 pages", 5001, 10],
  ["32 MB", 33, 1024 * 1024],
])("a page is rendered once, until %s of newer ones push it out", async (_bound, count, bytes) => {
  const { pageFor, render } = cacheOfPages(bytes);
  for (let page = 1; page <= count; page++) await pageFor(`slug ${page}`);
  await pageFor(`slug ${count}`);
  expect(render).toHaveBeenCalledTimes(count);
  await pageFor("slug 1");
  expect(render).toHaveBeenCalledTimes(count + 1);
});

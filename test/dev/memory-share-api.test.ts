import { createMemoryShareApi } from "@/dev/memory-share-api";

import { describeShareApi } from "../suites/share-api";
import { newShare } from "../support/shares";

describeShareApi("the in-memory stand-in", {
  create: createMemoryShareApi,
  createFailing: () => Object.assign(createMemoryShareApi(), { mode: "failing" }),
});

test("a revoke that times out leaves the share live", async () => {
  const api = createMemoryShareApi({ deadlineMs: 1 });
  const { request, secret } = newShare();
  const { slug } = await api.create(request);
  api.mode = "timeout";
  await expect(api.revoke(slug, secret)).rejects.toThrow("No answer");
  api.mode = "normal";
  expect(await api.get(slug)).toMatchObject({ state: "live" });
});

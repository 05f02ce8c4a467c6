import { createServerClients } from "@/services/server-clients";

import { startTestServer } from "../support/server";

const STORES = {
  UPDATE_URL_IOS: "https://ios.example.com/hyakulog",
  UPDATE_URL_ANDROID: "https://android.example.com/?id=app.hyakulog",
};

test.each([
  ["ios", { version: "1.10.0", updateUrl: STORES.UPDATE_URL_IOS }],
  ["android", { version: "1.10.0", updateUrl: STORES.UPDATE_URL_ANDROID }],
  ["web", null],
])("%s is offered a release only with its own address", async (platform, release) => {
  const { url } = await startTestServer({ ...STORES, LATEST_VERSION: "1.10.0" });
  expect(await createServerClients(url, platform).versionCheck.latest()).toEqual(release);
});

test("there is no release when the server names no version", async () => {
  const { url } = await startTestServer(STORES);
  expect(await createServerClients(url, "ios").versionCheck.latest()).toBeNull();
});

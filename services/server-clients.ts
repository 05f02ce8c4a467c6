import type { Services } from "./interfaces";
import { createSearchClient } from "./search-client";
import { createServerCall } from "./server-call";
import { createShareClient } from "./share-client";
import { createVersionClient } from "./version-client";

/** `platform` is React Native's `Platform.OS`, and picks the update address. */
export function createServerClients(
  baseUrl: string,
  platform: string,
): Required<Pick<Services, "primarySearch" | "fallbackSearch" | "shareApi" | "versionCheck">> {
  const call = createServerCall(baseUrl);
  return {
    primarySearch: createSearchClient(call, "primary"),
    fallbackSearch: createSearchClient(call, "fallback"),
    shareApi: createShareClient(call),
    versionCheck: createVersionClient(call, platform),
  };
}

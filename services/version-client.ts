import { versionResponseSchema } from "@/contract/version";

import type { Release, VersionCheck } from "./interfaces";
import { readAnswer, type CallServer } from "./server-call";

export function createVersionClient(call: CallServer, platform: string): VersionCheck {
  return {
    async latest(): Promise<Release | null> {
      const answer = await call("/version");
      const { version, updateUrls } = readAnswer(answer, 200, versionResponseSchema);
      const updateUrl = updateUrls[platform];
      return version && updateUrl ? { version, updateUrl } : null;
    },
  };
}

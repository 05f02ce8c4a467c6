import { showSchema } from "@/contract/fields";
import type { CoverSource } from "@/services/interfaces";
import { createServerCall, readAnswer } from "@/services/server-call";

const coverAnswerSchema = showSchema.pick({ coverUrl: true });

/** Asks the dev server, where the art and the failure switches are. */
export function createDevCoverSource(serverUrl: string): CoverSource {
  const call = createServerCall(serverUrl);
  return {
    async byMalId(id): Promise<string | null> {
      return readAnswer(await call(`/dev/cover-source/${id}`), 200, coverAnswerSchema).coverUrl;
    },
  };
}

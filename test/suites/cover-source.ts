import { coverUrlSchema } from "@/contract/fields";
import type { CoverSource } from "@/services/interfaces";

interface Subject {
  create(): CoverSource | Promise<CoverSource>;
  /** One whose provider can't answer. */
  createFailing(): CoverSource | Promise<CoverSource>;
  malIdWithCover: number;
}

export function describeCoverSource(
  name: string,
  { create, createFailing, malIdWithCover }: Subject,
) {
  describe(`CoverSource: ${name}`, () => {
    test("gives the address of an image", async () => {
      const url = coverUrlSchema.parse(await (await create()).byMalId(malIdWithCover));
      const response = await fetch(url);
      expect(response.status).toBe(200);
      expect(response.headers.get("Content-Type")).toMatch(/^image\//);
    });

    test("resolves to null for a show that it doesn't know", async () => {
      expect(await (await create()).byMalId(999_999_999)).toBeNull();
    });

    test("rejects when it can't answer, so that the cover can be asked for again", async () => {
      await expect((await createFailing()).byMalId(malIdWithCover)).rejects.toThrow();
    });
  });
}

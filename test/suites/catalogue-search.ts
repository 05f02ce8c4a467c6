import { searchResultSchema, type CatalogueSearch } from "@/contract/search";

interface Subject {
  create(): CatalogueSearch | Promise<CatalogueSearch>;
  /** One whose provider can't answer. */
  createFailing(): CatalogueSearch | Promise<CatalogueSearch>;
  /** A word in the title of a show that the catalogue has. */
  knownWord: string;
}

export function describeCatalogueSearch(
  name: string,
  { create, createFailing, knownWord }: Subject,
) {
  const search = async (text: string) => (await create()).search(text);

  describe(`CatalogueSearch: ${name}`, () => {
    test.each([knownWord.toLowerCase(), knownWord.toUpperCase()])("finds %s", async (text) => {
      const titles = (await search(text)).map(({ title }) => title.toLowerCase());
      expect(titles).toContainEqual(expect.stringContaining(knownWord.toLowerCase()));
    });

    test("gives results that the server accepts", async () => {
      const parsed = searchResultSchema
        .array()
        .min(1)
        .safeParse(await search(knownWord));
      expect(parsed.error).toBeUndefined();
    });

    test("gives each show an id of its own, which it keeps", async () => {
      const first = await search(knownWord);
      const titlesById = (results: typeof first) =>
        new Map(results.map(({ sourceId, title }) => [sourceId, title]));
      expect(titlesById(first).size).toBe(first.length);
      expect(titlesById(await search(knownWord))).toEqual(titlesById(first));
    });

    test("resolves to an empty list for no match", async () => {
      expect(await search("zzqxv wqzzk")).toEqual([]);
    });

    test.each(['"}) {', "a&q=b#c", "100% (.*[", "ぼっち・ざ"])("takes %s as text", async (text) => {
      expect(searchResultSchema.array().safeParse(await search(text)).error).toBeUndefined();
    });

    test("rejects when it can't answer, so that a failure isn't shown as no results", async () => {
      await expect((await createFailing()).search(knownWord)).rejects.toThrow();
    });
  });
}

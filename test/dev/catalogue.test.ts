import type { CatalogueName } from "@/contract/search";
import { createCatalogue } from "@/dev/server/catalogue";
import { SAMPLE_SHOWS } from "@/dev/server/shows";
import { ALL_NORMAL } from "@/dev/server/switches";

import { describeCatalogueSearch } from "../suites/catalogue-search";

function catalogue(name: CatalogueName, mode = "normal") {
  return createCatalogue(name, "http://localhost", { ...ALL_NORMAL, [name]: mode });
}

async function titles(name: CatalogueName, text: string) {
  return (await catalogue(name).search(text)).map(({ title }) => title);
}

for (const name of ["primary", "fallback"] as const) {
  describeCatalogueSearch(`the ${name} stand-in`, {
    create: () => catalogue(name),
    createFailing: () => catalogue(name, "failing"),
    knownWord: "Titan",
  });
}

test.each([
  ["frieren", ["Frieren: Beyond Journey's End"]],
  ["ふりーれん", ["Frieren: Beyond Journey's End"]],
  ["saga vinland", ["Vinland Saga", "Vinland Saga Season 2"]],
  ["new game", ["New Game!", "New Game!!"]],
  ["psycho", ["Psycho-Pass", "Mob Psycho 100", "Mob Psycho 100 II", "Mob Psycho 100 III"]],
])("%s finds its shows, the best match first", async (text, expected) => {
  expect(await titles("primary", text)).toEqual(expected);
});

test("some shows are only in the fallback", async () => {
  expect(await titles("primary", "kaiba")).toEqual([]);
  expect(await titles("fallback", "kaiba")).toEqual(["Kaiba"]);
});

test("no two sample shows have one id", () => {
  expect(new Set(SAMPLE_SHOWS.map(({ malId }) => malId)).size).toBe(SAMPLE_SHOWS.length);
});

import { readFileSync } from "node:fs";
import path from "node:path";

import { parse } from "papaparse";
import { z } from "zod";

import { showSchema } from "@/contract/fields";

const sampleShowSchema = showSchema.omit({ coverUrl: true }).extend({
  malId: z.int(),
  /** Which catalogues list it. */
  catalogue: z.enum(["both", "fallback"]),
  /** The first place that has its cover. */
  cover: z.enum(["catalogue", "cover-source", "none"]),
});

export type SampleShow = z.infer<typeof sampleShowSchema>;

const table = readFileSync(path.join(__dirname, "shows.tsv"), "utf8");

export const SAMPLE_SHOWS = z
  .array(sampleShowSchema)
  .parse(
    parse(table, { delimiter: "\t", header: true, dynamicTyping: true, skipEmptyLines: true }).data,
  );

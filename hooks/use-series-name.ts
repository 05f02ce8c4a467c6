import { useState } from "react";

import { seriesSchema } from "@/model";

interface SeriesName {
  /** Undefined while what is typed can't be a name. */
  name: string | undefined;
  field: { defaultValue: string; error?: string; onChangeText: (text: string) => void };
}

export function useSeriesName(initial: string): SeriesName {
  const [defaultValue] = useState(initial);
  const [text, onChangeText] = useState(initial);
  const { data: name, error } = seriesSchema.shape.name.safeParse(text.trim());
  return { name, field: { defaultValue, error: error?.issues[0].message, onChangeText } };
}

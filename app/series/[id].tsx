import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SeriesScreen } from "@/components/series/series-screen";

export default function SeriesRoute(): ReactNode {
  return <SeriesScreen id={useLocalSearchParams<{ id: string }>().id} />;
}

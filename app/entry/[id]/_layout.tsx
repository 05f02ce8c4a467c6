import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { DetailScreen } from "@/components/detail/detail-screen";

export default function DetailLayout(): ReactNode {
  return <DetailScreen id={useLocalSearchParams<{ id: string }>().id} />;
}

import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { BandTitles } from "@/components/statistics/band-titles";
import { Page } from "@/components/ui/screen";
import { SCORE_BANDS } from "@/model";

export default function ScoreBandRoute(): ReactNode {
  const params = useLocalSearchParams<{ from: string }>();
  const band = SCORE_BANDS.find(({ from }) => String(from) === params.from);
  if (!band) return <Redirect href="/scores" />;
  return (
    <Page title={`Scored ${band.from}–${band.to}`}>
      <BandTitles band={band} />
    </Page>
  );
}

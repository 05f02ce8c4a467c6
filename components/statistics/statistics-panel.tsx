import { router } from "expo-router";
import type { ReactNode } from "react";

import { Figures } from "@/components/ui/figures";
import { Footnote, Section } from "@/components/ui/group";
import { Message } from "@/components/ui/message";
import { PaddedScroller } from "@/components/ui/screen";
import { useEntries } from "@/hooks/use-log";
import { countOf, formatCount, formatScore, SHORT_STATUS_NAMES, statisticsOf } from "@/model";

import { BarChart } from "./bar-chart";

export function StatisticsPanel(): ReactNode {
  const entries = useEntries();
  if (entries.length === 0) {
    return (
      <Message
        glyph="chart"
        title="No scores yet"
        detail="Add a few titles and score them, and you'll see how your scores spread."
      />
    );
  }

  const { scored, average, median, bands, statusCounts, finishedYears, watchedWithoutDate } =
    statisticsOf(entries);
  return (
    <PaddedScroller>
      <Figures
        figures={[
          { name: "Average", value: formatScore(average) },
          { name: "Median", value: formatScore(median) },
          { name: "Scored", value: formatCount(scored) },
        ]}
      />
      <Section heading="How your scores spread">
        {scored === 0 ? (
          <Footnote>Score a title, and it shows here.</Footnote>
        ) : (
          <BarChart
            bars={bands.map(({ from, to, count }) => ({
              name: `${from}–${to}`,
              count,
              onPress: () => router.navigate(`/scores/${from}`),
            }))}
          />
        )}
      </Section>
      <Section heading="By status">
        <Figures
          figures={(["watched", "watching", "plan"] as const).map((status) => ({
            name: SHORT_STATUS_NAMES[status],
            value: formatCount(statusCounts[status]),
            look: status,
          }))}
        />
      </Section>
      {statusCounts.watched > 0 && (
        <Section heading="Finished per year">
          <BarChart bars={finishedYears.map(({ year, count }) => ({ name: year, count }))} />
          {watchedWithoutDate > 0 && (
            <Footnote>{`${countOf(watchedWithoutDate, "watched title")} with no finished date`}</Footnote>
          )}
        </Section>
      )}
    </PaddedScroller>
  );
}

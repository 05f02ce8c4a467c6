import { useState, type ReactNode } from "react";

import { NoteField } from "@/components/detail/note-field";
import { TitleHeader } from "@/components/detail/title-header";
import { ScoreCard } from "@/components/score/score-card";
import { MissingScreen } from "@/components/shell/message-screen";
import { RoundButton } from "@/components/ui/buttons";
import { Section } from "@/components/ui/group";
import { GrowingPanel, Screen, Scroller, TopBar } from "@/components/ui/screen";
import { useLastKnown } from "@/hooks/use-last-known";
import { useActions, useEntries, useSeries } from "@/hooks/use-log";
import { averageScore, formatScore, formatSeriesCaption, seasonsOf, seriesAsShow } from "@/model";

import { SeasonList } from "./season-list";
import { SeriesMenu } from "./series-menu";

export function SeriesScreen({ id }: { id: string }): ReactNode {
  const [series, leave] = useLastKnown(useSeries(id));
  const seasons = seasonsOf(id, useEntries());
  const { editSeries } = useActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!series) {
    return (
      <MissingScreen
        title="Series not found"
        detail="If it was deleted, its seasons are still in your log."
      />
    );
  }

  const show = seriesAsShow(series, seasons);
  const average = averageScore(seasons);
  return (
    <Screen>
      <TopBar>
        <RoundButton label="More" glyph="more" onPress={() => setIsMenuOpen(true)} />
      </TopBar>
      <Scroller>
        <TitleHeader show={show} lines={[formatSeriesCaption(seasons.length)]} />
        <GrowingPanel>
          <ScoreCard
            subject={{ ...show, id, score: series.score }}
            hint={average === null ? undefined : `Seasons' average ${formatScore(average)}`}
            onChange={(score) => editSeries(id, { score })}
          />
          <SeasonList series={series} seasons={seasons} />
          <Section heading="Review">
            <NoteField
              label="Review"
              placeholder="How does it hold up as a whole?"
              text={series.review}
              onChange={(review, run) => editSeries(id, { review }, run)}
            />
          </Section>
        </GrowingPanel>
      </Scroller>
      {isMenuOpen && (
        <SeriesMenu series={series} onDelete={leave} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

import type { ReactNode } from "react";
import { View } from "react-native";

import { Glyph } from "@/components/ui/glyph";
import { TitleLine } from "@/components/ui/title-line";
import { Touchable } from "@/components/ui/touchable";
import { formatSeriesCaption, seriesAsShow, speakScore, type SeriesRow } from "@/model";
import { openSeries } from "@/utils";

import { rowStyles } from "./entry-row";

interface SeriesHeadRowProps {
  row: SeriesRow;
  onToggle: (seriesId: string) => void;
}

export function SeriesHeadRow({ row, onToggle }: SeriesHeadRowProps): ReactNode {
  const { series, seasons, seasonCount, isOpen } = row;
  return (
    <View style={rowStyles.row}>
      <Touchable
        aria-label={`${series.name}, series, ${speakScore(series.score)}`}
        onPress={() => openSeries(series.id)}
        style={rowStyles.link}
      >
        <TitleLine
          show={seriesAsShow(series, seasons)}
          facts={formatSeriesCaption(seasonCount)}
          score={series.score}
        />
      </Touchable>
      <Touchable
        aria-label={`${isOpen ? "Collapse" : "Expand"} ${series.name}`}
        aria-expanded={isOpen}
        disabled={seasonCount === 0}
        onPress={() => onToggle(series.id)}
        style={rowStyles.button}
      >
        <Glyph name={isOpen ? "collapse" : "expand"} tone="muted" />
      </Touchable>
    </View>
  );
}

import { useState, type ReactNode } from "react";
import { View } from "react-native";

import { EntryLink } from "@/components/library/entry-link";
import { rowStyles } from "@/components/library/entry-row";
import { RoundButton } from "@/components/ui/buttons";
import { Group } from "@/components/ui/group";
import { ActionRow } from "@/components/ui/rows";
import { useActions } from "@/hooks/use-log";
import type { Entry, Series } from "@/model";

import { AddSeasonsSheet } from "./add-seasons-sheet";

export function SeasonList({ series, seasons }: { series: Series; seasons: Entry[] }): ReactNode {
  const { moveToSeries } = useActions();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <Group heading="Seasons">
        {seasons.map((season) => (
          <View key={season.id} style={rowStyles.row}>
            <EntryLink entry={season} coverWidth={38} style={rowStyles.link} />
            <RoundButton
              label={`Remove ${season.title} from series`}
              glyph="remove"
              look="quiet"
              onPress={() => moveToSeries([season.id], null)}
            />
          </View>
        ))}
        <ActionRow label="Add seasons" tone="tint" glyph="add" onPress={() => setIsAdding(true)} />
      </Group>
      {isAdding && <AddSeasonsSheet series={series} onClose={() => setIsAdding(false)} />}
    </>
  );
}

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { EntryLink } from "@/components/library/entry-link";
import { Footnote } from "@/components/ui/group";
import { LongList } from "@/components/ui/long-list";
import { useEntries } from "@/hooks/use-log";
import { isInBand, naturalSort, sortEntries, summarise, type ScoreBand } from "@/model";

export function BandTitles({ band }: { band: ScoreBand }): ReactNode {
  const ranked = sortEntries(useEntries(), naturalSort("score"));
  const titles = ranked.filter((entry) => isInBand(entry, band));
  return (
    <LongList
      data={titles}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryLink entry={item} />}
      ListHeaderComponent={
        <View style={styles.summary}>
          <Footnote>{summarise(titles)}</Footnote>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: 20, paddingBottom: 4 } });

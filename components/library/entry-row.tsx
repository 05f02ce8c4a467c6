import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Glyph } from "@/components/ui/glyph";
import { Label } from "@/components/ui/label";
import { Touchable } from "@/components/ui/touchable";
import { CORNERS, PAIRINGS } from "@/constants/theme";
import { SHORT_STATUS_NAMES, STATUS_NAMES, type Entry } from "@/model";

import { EntryLink } from "./entry-link";

interface EntryRowProps {
  entry: Entry;
  isSeason: boolean;
  onCycleStatus: (entry: Entry) => void;
  onMenu: (entry: Entry) => void;
}

export function EntryRow({ entry, isSeason, onCycleStatus, onMenu }: EntryRowProps): ReactNode {
  const { status, title } = entry;
  const { ink, fill } = PAIRINGS[status];
  return (
    <View style={[rowStyles.row, isSeason && rowStyles.season]}>
      <EntryLink
        entry={entry}
        coverWidth={isSeason ? 41 : undefined}
        onLongPress={() => onMenu(entry)}
        style={rowStyles.link}
      />
      <Touchable
        aria-label={`Status: ${STATUS_NAMES[status]}, ${title}`}
        fill={fill}
        onPress={() => onCycleStatus(entry)}
        style={rowStyles.button}
      >
        <Glyph name={status} tone={ink} size={18} />
        <Label type="badge" tone={ink}>
          {SHORT_STATUS_NAMES[status]}
        </Label>
      </Touchable>
    </View>
  );
}

/** A title that opens, with one button beside it. */
export const rowStyles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  season: { paddingLeft: 20 },
  link: { flex: 1 },
  button: {
    ...CORNERS.inner,
    minWidth: 62,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
    padding: 4,
  },
});

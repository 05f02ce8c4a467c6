import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RoundButton } from "@/components/ui/buttons";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Input } from "@/components/ui/fields";
import { Label } from "@/components/ui/label";
import { Row } from "@/components/ui/rows";
import { SMALL_GAP, TYPE } from "@/constants/theme";
import { useActions } from "@/hooks/use-log";
import { useStatusChange } from "@/hooks/use-status-change";
import { useTypingRun } from "@/hooks/use-typing-run";
import { clampEpisode, isOnLastEpisode, parseTypedNumber, type Entry } from "@/model";

export function EpisodeCounter({ entry }: { entry: Entry }): ReactNode {
  const { episodes, episodesWatched } = entry;
  const { editEntry } = useActions();
  const changeStatus = useStatusChange();
  const { continueRun, endRun } = useTypingRun();
  const { fontScale } = useWindowDimensions();
  const [isEmptied, setIsEmptied] = useState(false);
  const [isOffering, setIsOffering] = useState(false);

  function goTo(episode: number, run?: symbol): void {
    const next = { episodesWatched: clampEpisode(entry, episode) };
    void editEntry(entry.id, next, run);
    setIsEmptied(false);
    setIsOffering(isOnLastEpisode({ ...entry, ...next }) && !isOnLastEpisode(entry));
  }

  function type(text: string): void {
    const episode = parseTypedNumber(text);
    if (episode === null) setIsEmptied(text === "" || isEmptied);
    else goTo(episode, continueRun());
  }

  return (
    <Row label="Episode">
      <View style={styles.counter}>
        <RoundButton
          label="Previous episode"
          glyph="remove"
          look="tinted"
          disabled={episodesWatched === 0}
          onPress={() => goTo(episodesWatched - 1)}
        />
        <Input
          label="Episodes watched"
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={isEmptied ? "" : String(episodesWatched)}
          onChangeText={type}
          onBlur={() => {
            setIsEmptied(false);
            endRun();
          }}
          style={[styles.input, { width: 64 * fontScale }]}
        />
        {!!episodes && <Label tone="muted">{`/ ${episodes}`}</Label>}
        <RoundButton
          label="Next episode"
          glyph="add"
          look="tinted"
          disabled={isOnLastEpisode(entry)}
          onPress={() => goTo(episodesWatched + 1)}
        />
      </View>
      {isOffering && (
        <ConfirmDialog
          title="That was the last episode"
          text={`Have you finished “${entry.title}”?`}
          confirmLabel="Mark Watched"
          cancelLabel="Not yet"
          onConfirm={() => changeStatus(entry, "watched")}
          onCancel={() => setIsOffering(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: "row", alignItems: "center", gap: SMALL_GAP, flexShrink: 1 },
  input: { ...TYPE.strong, flexShrink: 1, paddingHorizontal: 4, textAlign: "center" },
});

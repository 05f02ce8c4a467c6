import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { Group } from "@/components/ui/group";
import { Label } from "@/components/ui/label";

const NOTES = {
  "On this device":
    "Your titles, scores, notes and settings are kept here. There is no account, no advertising and no analytics.",
  Search:
    "What you type in Search goes through Hyakulog's server to an anime catalogue, and to a second one if the first has no match. Nothing about you goes with it.",
  Covers:
    "Pictures load from the addresses that the catalogue gives. For a title with none, its anime ID goes to a cover source.",
  "Shared links":
    "A link sends its titles and cover addresses to Hyakulog's server, and scores or a note only if you include them. Revoking it deletes them there.",
  Backups:
    "Cloud backup writes your log to your own cloud storage, with the secrets that revoke your links. A backup file holds the same, so keep it private. Your phone's own device backup includes the log too: that is the phone's setting, not Hyakulog's.",
  Updates: "At launch, the app asks Hyakulog's server for the latest version number.",
  "Crash reports":
    "If the app fails, the kind of error and its place in the code may go to Firebase Crashlytics, with the phone's model, its system version and a random install ID. No title, note or score is ever included.",
};

export function DataNotes(): ReactNode {
  return (
    <Group>
      {Object.entries(NOTES).map(([subject, note]) => (
        // Focusable in a browser, so that a keyboard can scroll this text-only screen.
        <View key={subject} tabIndex={Platform.select({ web: 0 })} style={styles.note}>
          <Label type="strong" headingLevel={2}>
            {subject}
          </Label>
          <Label type="small" tone="muted">
            {note}
          </Label>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({ note: { gap: 4, paddingVertical: 14 } });

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { ButtonRow, PillButton, TextButton } from "@/components/ui/buttons";
import { Footnote } from "@/components/ui/group";
import { ActionRow } from "@/components/ui/rows";
import { GAP, SMALL_GAP } from "@/constants/theme";
import { useActions } from "@/hooks/use-log";
import { countOf, formatFinishedDate, localDay, type SharedLink } from "@/model";

import { CopyButton } from "./link-address";

interface LinkRowProps {
  link: SharedLink;
  onView: (link: SharedLink) => void;
  onRevoke: (link: SharedLink) => void;
}

export function LinkRow({ link, onView, onRevoke }: LinkRowProps): ReactNode {
  const { retryRevokes } = useActions();
  const kind = link.kind === "card" ? "Card" : `List · ${countOf(link.entryIds.length, "title")}`;
  const day = formatFinishedDate(localDay(new Date(link.createdAt)));

  return (
    <View style={styles.row}>
      <ActionRow
        label={link.label}
        aria-label={`View ${link.label}`}
        detail={`${kind} · ${day}`}
        onPress={() => onView(link)}
      />
      {link.pendingRevoke ? (
        <>
          <Banner look="plan" text="Pending revoke">
            <TextButton label="Retry" onPress={retryRevokes} />
          </Banner>
          <Footnote>
            It stays live until the server confirms. Hyakulog tries again by itself.
          </Footnote>
        </>
      ) : (
        <ButtonRow>
          {link.url !== null && <CopyButton key={link.id} url={link.url} />}
          <PillButton label="Revoke" look="danger" onPress={() => onRevoke(link)} />
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SMALL_GAP, paddingHorizontal: 4, paddingTop: 12, paddingBottom: GAP },
});

import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GAP, SMALL_GAP, type Look } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

import { ButtonRow, PillButton } from "./buttons";
import { Label } from "./label";
import { Overlay } from "./overlay";
import { Scrim } from "./scrim";

interface DialogProps {
  title: string;
  text?: string;
  /** For Escape and Android's Back. A stray tap outside closes nothing, so no typing is lost. */
  onDismiss?: () => void;
  children: ReactNode;
}

function stayOpen(): void {}

export function Dialog({ title, text, onDismiss = stayOpen, children }: DialogProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const fill = { backgroundColor: usePalette().panel };
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[styles.centre, { paddingTop: top + GAP, paddingBottom: bottom + GAP }]}>
        <Scrim onPress={stayOpen} />
        <View style={[styles.card, fill]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <View style={styles.words}>
              <Label type="title" headingLevel={2}>
                {title}
              </Label>
              {text !== undefined && <Label tone="muted">{text}</Label>}
            </View>
            {children}
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Pick<DialogProps, "title" | "text"> {
  confirmLabel: string;
  cancelLabel?: string;
  look?: Look;
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = "Cancel",
  look = "filled",
  onConfirm,
  onCancel,
  children,
  ...words
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...words} onDismiss={onCancel}>
      {children}
      <ButtonRow>
        <PillButton label={cancelLabel} look="neutral" onPress={onCancel} />
        <PillButton label={confirmLabel} look={look} onPress={onConfirm} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: "center", justifyContent: "center", paddingHorizontal: GAP },
  card: {
    width: "100%",
    maxWidth: 400,
    flexShrink: 1,
    borderRadius: 32,
    borderCurve: "continuous",
    overflow: "hidden",
  },
  content: { gap: GAP, padding: 22 },
  words: { gap: SMALL_GAP },
});

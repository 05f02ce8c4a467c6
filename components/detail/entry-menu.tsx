import { useState, type ReactNode } from "react";

import { AddToSeriesSheet } from "@/components/series/add-to-series-sheet";
import { ShareCardSheet } from "@/components/sharing/share-card-sheet";
import { ConfirmDialog } from "@/components/ui/dialog";
import { Menu } from "@/components/ui/menu";
import { useActions, useSeries, useSetting } from "@/hooks/use-log";
import { isCorrectable, type Entry } from "@/model";
import { openSeries } from "@/utils";

import { TitleFormDialog } from "./title-form-dialog";

interface EntryMenuProps {
  entry: Entry;
  /** A row's long press offers only sharing and deleting. */
  isBrief?: boolean;
  onDelete?: () => void;
  onClose: () => void;
}

/** An entry's menu, and then whichever sheet or dialog is chosen from it. */
export function EntryMenu({ entry, isBrief, onDelete, onClose }: EntryMenuProps): ReactNode {
  const { editEntry, deleteEntry } = useActions();
  const hasSeriesItems = useSetting("seriesBeta") && !isBrief;
  const series = useSeries(entry.seriesId);
  const [step, setStep] = useState<"menu" | "share" | "series" | "edit" | "delete">("menu");

  switch (step) {
    case "share":
      return <ShareCardSheet entry={entry} onClose={onClose} />;
    case "series":
      return <AddToSeriesSheet entry={entry} onClose={onClose} />;
    case "edit":
      return (
        <TitleFormDialog
          initial={entry}
          onSubmit={(form) => editEntry(entry.id, form)}
          onClose={onClose}
        />
      );
    case "delete":
      return (
        <ConfirmDialog
          title="Delete this title?"
          text={`“${entry.title}” leaves your log with its score and note. Links that show it stay live until you revoke them.`}
          confirmLabel="Delete"
          look="danger"
          onConfirm={() => {
            onClose();
            onDelete?.();
            void deleteEntry(entry.id);
          }}
          onCancel={onClose}
        />
      );
    case "menu":
      return (
        <Menu
          title={entry.title}
          onClose={onClose}
          items={[
            { label: "Share card", glyph: "share", onPress: () => setStep("share") },
            hasSeriesItems &&
              (series
                ? {
                    label: "Open series",
                    glyph: "series",
                    onPress() {
                      onClose();
                      openSeries(series.id);
                    },
                  }
                : { label: "Add to series", glyph: "series", onPress: () => setStep("series") }),
            !isBrief &&
              isCorrectable(entry) && {
                label: "Edit title",
                glyph: "edit",
                onPress: () => setStep("edit"),
              },
            {
              label: "Delete",
              glyph: "delete",
              isDestructive: true,
              onPress: () => setStep("delete"),
            },
          ]}
        />
      );
  }
}

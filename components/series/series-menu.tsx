import { useState, type ReactNode } from "react";

import { ConfirmDialog } from "@/components/ui/dialog";
import { Field } from "@/components/ui/fields";
import { Menu } from "@/components/ui/menu";
import { useActions } from "@/hooks/use-log";
import { useSeriesName } from "@/hooks/use-series-name";
import type { Series } from "@/model";

interface SeriesMenuProps {
  series: Series;
  onDelete: () => void;
  onClose: () => void;
}

export function SeriesMenu({ series, onDelete, onClose }: SeriesMenuProps): ReactNode {
  const { editSeries, deleteSeries } = useActions();
  const { name, field } = useSeriesName(series.name);
  const [step, setStep] = useState<"menu" | "rename" | "delete">("menu");

  function rename(): void {
    if (name === undefined) return;
    onClose();
    void editSeries(series.id, { name });
  }

  function remove(): void {
    onClose();
    onDelete();
    void deleteSeries(series.id);
  }

  switch (step) {
    case "rename":
      return (
        <ConfirmDialog
          title="Rename series"
          confirmLabel="Save"
          onConfirm={rename}
          onCancel={onClose}
        >
          <Field label="Series name" autoFocus onSubmitEditing={rename} {...field} />
        </ConfirmDialog>
      );
    case "delete":
      return (
        <ConfirmDialog
          title="Delete this series?"
          text="Its own score and review go. Its seasons stay in your log."
          confirmLabel="Delete"
          look="danger"
          onConfirm={remove}
          onCancel={onClose}
        />
      );
    case "menu":
      return (
        <Menu
          title={series.name}
          onClose={onClose}
          items={[
            { label: "Rename", glyph: "edit", onPress: () => setStep("rename") },
            {
              label: "Delete series",
              glyph: "delete",
              isDestructive: true,
              onPress: () => setStep("delete"),
            },
          ]}
        />
      );
  }
}

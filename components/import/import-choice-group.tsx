import { useState, type ReactNode } from "react";

import { Group } from "@/components/ui/group";
import { Menu } from "@/components/ui/menu";
import { ActionRow } from "@/components/ui/rows";
import type { ChoiceChange, ChoiceRow } from "@/transfer";

interface ImportChoiceGroupProps {
  heading: string;
  rows: ChoiceRow[];
  onChoose: (change: ChoiceChange) => void;
}

export function ImportChoiceGroup({ heading, rows, onChoose }: ImportChoiceGroupProps): ReactNode {
  const [open, setOpen] = useState<ChoiceRow | null>(null);
  if (rows.length === 0) return null;

  return (
    <>
      <Group heading={heading}>
        {rows.map((row) => (
          <ActionRow
            key={row.key}
            label={row.label}
            detail={row.detail}
            value={row.options.find(({ isChosen }) => isChosen)?.label ?? "Choose"}
            glyph="expand"
            onPress={() => setOpen(row)}
          />
        ))}
      </Group>
      {open && (
        <Menu
          title={open.label}
          items={open.options.map(({ label, isChosen, change }) => ({
            label,
            isChosen,
            onPress() {
              setOpen(null);
              onChoose(change);
            },
          }))}
          onClose={() => setOpen(null)}
        />
      )}
    </>
  );
}

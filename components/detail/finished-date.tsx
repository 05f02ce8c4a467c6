import type { ReactNode } from "react";

import { RoundButton } from "@/components/ui/buttons";
import { Row } from "@/components/ui/rows";

import { DayPicker } from "./day-picker";
import type { DayPickerProps } from "./day-picker-button";

export function FinishedDate({ date, onChange }: DayPickerProps): ReactNode {
  return (
    <Row label="Finished">
      <DayPicker date={date} onChange={onChange} />
      {date !== null && (
        <RoundButton label="Clear date" glyph="close" look="quiet" onPress={() => onChange(null)} />
      )}
    </Row>
  );
}

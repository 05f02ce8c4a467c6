import DateTimePicker from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { PillButton } from "@/components/ui/buttons";
import { Sheet } from "@/components/ui/sheet";
import { usePalette } from "@/hooks/use-palette";
import { localDay } from "@/model";

import { DayPickerButton, type DayPickerProps, type DayRange } from "./day-picker-button";

export function DayPicker({ date, onChange }: DayPickerProps): ReactNode {
  const { tint } = usePalette();
  const [range, setRange] = useState<DayRange | null>(null);

  return (
    <>
      <DayPickerButton date={date} onOpen={setRange} />
      {range && (
        <Sheet title="Finished date" isDraggable={false} onClose={() => setRange(null)}>
          <DateTimePicker
            {...range}
            mode="date"
            display="inline"
            accentColor={tint}
            onValueChange={(_event, value) => setRange({ ...range, value })}
            style={styles.calendar}
          />
          {/* The calendar reports no tap on the day that it opened with. */}
          <PillButton
            label="Done"
            look="filled"
            onPress={() => {
              setRange(null);
              onChange(localDay(range.value));
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: "center" } });

import { useState, type ReactNode } from "react";

import { SearchField } from "@/components/ui/fields";
import { Glyph } from "@/components/ui/glyph";
import { Footnote, Section } from "@/components/ui/group";
import { GrowingGroup } from "@/components/ui/growing-group";
import { TitleLine } from "@/components/ui/title-line";
import { Touchable } from "@/components/ui/touchable";
import type { SeasonCandidates } from "@/hooks/use-season-candidates";
import { entryHasWords, filterWords, showFacts, toggled } from "@/model";

interface SeasonPickerProps extends SeasonCandidates {
  heading?: string;
  picked: ReadonlySet<string>;
  onChange: (picked: ReadonlySet<string>) => void;
}

export function SeasonPicker({
  heading,
  free,
  likely,
  picked,
  onChange,
}: SeasonPickerProps): ReactNode {
  const [text, setText] = useState("");
  const words = filterWords(text);
  const offered = [...new Set([...likely, ...free])].filter((entry) => entryHasWords(entry, words));

  return (
    <Section heading={heading}>
      <SearchField label="Find in your log" onChangeText={setText} />
      <GrowingGroup items={offered} firstCount={Math.min(Math.max(likely.length, 3), 20)}>
        {(entry) => (
          <Touchable
            key={entry.id}
            role="checkbox"
            aria-label={entry.title}
            aria-checked={picked.has(entry.id)}
            onPress={() => onChange(toggled(picked, entry.id))}
          >
            <TitleLine show={entry} facts={showFacts(entry)} coverWidth={32}>
              <Glyph name={picked.has(entry.id) ? "checked" : "unchecked"} tone="tint" size={26} />
            </TitleLine>
          </Touchable>
        )}
      </GrowingGroup>
      {offered.length === 0 && <Footnote>No title outside a series matches.</Footnote>}
    </Section>
  );
}

import { useState, type ReactNode } from "react";

import { TitleFormDialog } from "@/components/detail/title-form-dialog";
import { TextButton } from "@/components/ui/buttons";
import { SearchField } from "@/components/ui/fields";
import { ListControls } from "@/components/ui/list-controls";
import { useAddEntry } from "@/hooks/use-add-entry";
import { useCatalogueSearch } from "@/hooks/use-catalogue-search";
import { countOf } from "@/model";

import { SearchMessage } from "./search-message";
import { SearchResults } from "./search-results";

export function SearchPanel(): ReactNode {
  const [text, setText] = useState("");
  const [isAddingByHand, setIsAddingByHand] = useState(false);
  const { state, isBusy, retry } = useCatalogueSearch(text);
  const addEntry = useAddEntry();
  const found = state.kind === "results" ? countOf(state.shows.length, "result") : "";

  return (
    <>
      <ListControls
        summary={isBusy ? "Searching…" : found}
        action={<TextButton label="Add by hand" onPress={() => setIsAddingByHand(true)} />}
      >
        <SearchField label="Search anime" autoFocus isBusy={isBusy} onChangeText={setText} />
      </ListControls>
      {state.kind === "results" ? (
        <SearchResults shows={state.shows} onPick={addEntry} />
      ) : (
        state.kind !== "searching" && <SearchMessage kind={state.kind} onRetry={retry} />
      )}
      {isAddingByHand && (
        <TitleFormDialog
          initial={{ title: text.trim(), year: null, episodes: null }}
          onSubmit={(form) => addEntry({ source: "manual", ...form })}
          onClose={() => setIsAddingByHand(false)}
        />
      )}
    </>
  );
}

import { useDeferredValue, useState, type ReactNode } from "react";

import { LogBanners } from "@/components/backup/log-banners";
import { SearchField } from "@/components/ui/fields";
import { ListControls } from "@/components/ui/list-controls";
import { Message } from "@/components/ui/message";
import { Panel } from "@/components/ui/screen";
import { useLibrary } from "@/hooks/use-library";
import { useActions, useLogState, useSetting } from "@/hooks/use-log";
import { STATUS_NAMES, summarise } from "@/model";

import { EmptyLibrary } from "./empty-library";
import { LibraryList } from "./library-list";
import { SortButton } from "./sort-button";
import { StatusChips } from "./status-chips";

export function LibraryPanel(): ReactNode {
  const isEmpty = useLogState(({ log }) => log.entries.length === 0);
  return (
    <Panel>
      {isEmpty ? <EmptyLibrary /> : <FilledLibrary />}
      <LogBanners />
    </Panel>
  );
}

function FilledLibrary(): ReactNode {
  const { changeSettings } = useActions();
  const sort = useSetting("sort");
  const filter = useSetting("filter");
  const [text, setText] = useState("");
  const library = useLibrary(useDeferredValue(text));

  return (
    <>
      <ListControls
        summary={summarise(library.matches)}
        action={<SortButton sort={sort} onChange={(chosen) => changeSettings({ sort: chosen })} />}
      >
        <SearchField label="Filter your log" onChangeText={setText} />
        <StatusChips chosen={filter} onChoose={(chosen) => changeSettings({ filter: chosen })} />
      </ListControls>
      {library.rows.length > 0 ? (
        <LibraryList library={library} />
      ) : (
        <Message
          glyph="search"
          title={
            filter === "all" ? "No titles match" : `No titles match in ${STATUS_NAMES[filter]}`
          }
          detail={
            filter === "all"
              ? "The filter looks at titles and notes. Try fewer words."
              : "Choose All to look through your whole log."
          }
        />
      )}
    </>
  );
}

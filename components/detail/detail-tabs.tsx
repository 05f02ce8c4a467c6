import { TabSlot, useTabsWithTriggers, useTabTrigger } from "expo-router/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Label } from "@/components/ui/label";
import { Touchable } from "@/components/ui/touchable";
import { SMALL_GAP } from "@/constants/theme";
import { usePalette } from "@/hooks/use-palette";

const TABS = [
  { name: "Score", pathname: "/entry/[id]" },
  { name: "Notes", pathname: "/entry/[id]/notes" },
] as const;

/** Headless tabs lie in the page's flow, so the header can scroll away under a keyboard. */
export function DetailTabs({ id }: { id: string }): ReactNode {
  // NavigationContent reads the tab state from a ref, so a memoized element would never update.
  "use no memo";
  const { NavigationContent } = useTabsWithTriggers({
    // Back leaves the title, whichever tab is open.
    backBehavior: "none",
    triggers: TABS.map(({ name, pathname }) => ({
      type: "internal",
      name,
      href: { pathname, params: { id } },
    })),
  });

  return (
    <NavigationContent>
      <View role="tablist" style={[styles.list, { borderColor: usePalette().line }]}>
        {TABS.map(({ name }) => (
          <Tab key={name} name={name} />
        ))}
      </View>
      <TabSlot
        detachInactiveScreens={false}
        renderFn={(tab, { isFocused }) =>
          isFocused ? (
            <View role="tabpanel" style={styles.panel}>
              {tab.render()}
            </View>
          ) : null
        }
      />
    </NavigationContent>
  );
}

function Tab({ name }: { name: string }): ReactNode {
  const { tint } = usePalette();
  const { trigger, switchTab } = useTabTrigger({ name });
  const isOpen = trigger?.isFocused === true;
  return (
    <Touchable
      role="tab"
      aria-selected={isOpen}
      onPress={() => switchTab(name, {})}
      style={[styles.tab, { borderColor: isOpen ? tint : "transparent" }]}
    >
      <Label type="strong" tone={isOpen ? "tint" : "muted"}>
        {name}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", borderBottomWidth: 1, marginTop: -SMALL_GAP },
  tab: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderBottomWidth: 2,
    marginBottom: -1,
  },
  panel: { gap: 12 },
});

import { Stack, useIsFocused, useNavigation } from "expo-router";
import { useEffect, type ReactNode } from "react";

// A covered screen would get `display: none`, which freezes a long list and loses its place.
const screenOptions = { headerShown: false, presentation: "transparentModal" } as const;

export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={screenOptions}
      screenLayout={({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>}
    />
  );
}

function HiddenWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const visibility = useIsFocused() ? "visible" : "hidden";

  // Without a change of state, the first browser Back after a page load remounts the first screen.
  useEffect(() => {
    const timer = setTimeout(() => navigation.canGoBack() || navigation.setParams({} as never));
    return () => clearTimeout(timer);
  }, [navigation]);

  return <div style={{ display: "contents", visibility }}>{children}</div>;
}

import { Stack, useIsFocused, useNavigation } from "expo-router";
import { useEffect, useRef, type MouseEvent, type ReactNode } from "react";

// A covered screen would get `display: none`, which freezes a long list and resets its scroll offset.
const screenOptions = { headerShown: false, presentation: "transparentModal" } as const;

export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={screenOptions}
      screenLayout={({ children }) => <ScreenContainer>{children}</ScreenContainer>}
    />
  );
}

function ScreenContainer({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const hasReceivedClick = useRef(false);
  const visibility = useIsFocused() ? "visible" : "hidden";

  // Without a change of state, the first browser Back after a page load remounts the first screen.
  useEffect(() => {
    const timer = setTimeout(() => navigation.canGoBack() || navigation.setParams({} as never));
    return () => clearTimeout(timer);
  }, [navigation]);

  // Screens open without a transition, so the second click of a double click would land on this one.
  function ignoreInheritedClick(event: MouseEvent): void {
    const isRepeatClick = event.detail > 1;
    if (isRepeatClick && !hasReceivedClick.current) event.stopPropagation();
    hasReceivedClick.current = true;
  }

  return (
    <div onClickCapture={ignoreInheritedClick} style={{ display: "contents", visibility }}>
      {children}
    </div>
  );
}

import { Portal, PortalProvider } from "@gorhom/portal";
import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { createStore, useStore } from "zustand";

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

const openCount = createStore<number>(() => 0);

/** Draws the overlays above `children`, which a screen reader skips meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <PortalProvider>
      <View aria-hidden={useStore(openCount) > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
    </PortalProvider>
  );
}

/** Not a native modal: iOS can't open one while another closes, and a toast would lie under it. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactNode {
  useEffect(() => {
    Keyboard.dismiss();
    openCount.setState((count) => count + 1);
    return () => openCount.setState((count) => count - 1);
  }, []);

  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-label={label}
        aria-modal
        onAccessibilityEscape={onDismiss}
        behavior="padding"
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

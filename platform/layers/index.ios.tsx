// React Native's Modal is a view controller here, and UIKit refuses to present one beside another:
// a call that rang over an open sheet would never appear. So layers are views, moved to the root.
import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Portal, PortalHost, PortalProvider } from 'react-native-teleport';
import { create } from 'zustand';
import type { LayerProps } from './types';

const HOST = 'layers';

const useOpenCount = create(() => 0);

export function Layer({ label, onClose, children }: LayerProps): ReactNode {
  // Read before the layer's own fields mount, as one of them may take the keyboard over.
  const [coveredField] = useState(() => TextInput.State.currentlyFocusedInput());
  useLayoutEffect(() => {
    coveredField?.blur();
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, [coveredField]);
  return (
    // Takes the touches that nothing in the layer wants, or they would reach the row that opened it.
    <View onStartShouldSetResponder={() => true} style={{ position: 'absolute' }}>
      <Portal hostName={HOST}>
        <View
          aria-modal
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={StyleSheet.absoluteFill}
        >
          {children}
        </View>
      </Portal>
    </View>
  );
}

export function LayerHost({ children }: PropsWithChildren): ReactNode {
  const isCovering = useOpenCount((count) => count > 0);
  return (
    <PortalProvider>
      {children}
      <View
        aria-modal={isCovering}
        collapsable={false}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <PortalHost name={HOST} style={StyleSheet.absoluteFill} />
      </View>
    </PortalProvider>
  );
}

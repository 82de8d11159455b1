import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Dialog } from '@/components/Dialog';
import { Sheet } from '@/components/Sheet';
import { Toast } from '@/components/Toast';
import { createOverlayController, type OverlayController } from './overlayController';

const OverlayContext = createContext<OverlayController | null>(null);

export function useOverlays(): OverlayController {
  const controller = useContext(OverlayContext);
  if (!controller) throw new Error('useOverlays must be called below OverlayProvider.');
  return controller;
}

/** Hosts every sheet, dialog and toast above `children`. */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [controller] = useState(createOverlayController);
  const { entries, toast } = useStore(controller.store);
  const topEntry = entries.filter((entry) => !entry.isClosing).at(-1);

  useEffect(() => {
    if (!topEntry) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topEntry.dismiss();
      return true;
    });
    return () => subscription.remove();
  }, [topEntry]);

  return (
    <OverlayContext value={controller}>
      <View style={styles.screens} aria-hidden={topEntry !== undefined} collapsable={false}>
        {children}
      </View>
      {entries.map((entry) => {
        const Container = entry.kind === 'sheet' ? Sheet : Dialog;
        return (
          <Container
            key={entry.id}
            title={entry.title}
            isClosing={entry.isClosing}
            isCovered={entry !== topEntry}
            onDismiss={entry.closesOnBackdrop === false ? undefined : entry.dismiss}
            onClosed={() => controller.removeEntry(entry.id)}
          >
            {entry.content}
          </Container>
        );
      })}
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          tone={toast.tone}
          onExpire={controller.hideToast}
        />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws every `Sheet` above `children`, which screen readers skip while a sheet is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View
          role="main"
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          style={styles.screens}
        >
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean) {
  const setOpenSheetCount = use(OpenSheetCountContext);
  if (!setOpenSheetCount) throw new Error('Sheet requires a SheetProvider ancestor');

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });

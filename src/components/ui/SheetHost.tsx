import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import { RegisterSheetContext } from './sheet-context';

/** Renders sheets over `children`, which screen readers skip while a sheet is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;

  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A sheet's `aria-modal` hides only its siblings on iOS, and nothing on Android. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={{ flex: 1 }}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
}

import { StyleSheet, View } from 'react-native';

import { useOverlayState } from '../../context/OverlayContext';
import { Dialog } from './Dialog';
import { SheetFrame } from './SheetFrame';
import { ToastStack } from './ToastStack';

/** Draws sheets, the dialog and toasts over `children`, and hides what is covered from screen readers. */
export function OverlayHost({ children }) {
  const { sheets, dialog, hostActions } = useOverlayState();
  const topSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);

  return (
    <View style={styles.host}>
      <View aria-hidden={Boolean(topSheet || dialog)} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <SheetFrame
          key={sheet.id}
          sheet={sheet}
          isTopmost={sheet === topSheet && !dialog}
          hostActions={hostActions}
        />
      ))}
      {dialog && <Dialog {...dialog} onClose={hostActions.hideDialog} />}
      <ToastStack />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});

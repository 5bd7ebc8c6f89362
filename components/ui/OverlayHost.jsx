import { StyleSheet, View } from 'react-native';

import { useOverlayState } from '../../context/OverlayContext';
import { Dialog } from './Dialog';
import { SheetFrame } from './SheetFrame';
import { ToastStack } from './ToastStack';

/** Draws sheets, the dialog and toasts over `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }) {
  const { sheets, dialog, hostActions } = useOverlayState();
  const topSheet = sheets.filter((sheet) => !sheet.isClosing).at(-1);

  return (
    <View style={styles.fill}>
      {/* If this view could be flattened, toggling aria-hidden would re-parent the navigator. */}
      <View aria-hidden={Boolean(topSheet || dialog)} collapsable={false} style={styles.fill}>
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
  fill: { flex: 1 },
});

import { createContext, use, useState } from 'react';
import { createStore, useStore } from 'zustand';

const OverlayContext = createContext(null);

function createOverlayStore() {
  let nextSheetId = 1;

  return createStore((setState, getState) => {
    function updateSheets(isMatch, changes) {
      setState(({ sheets }) => ({
        sheets: sheets.map((sheet) => (isMatch(sheet) ? { ...sheet, ...changes } : sheet)),
      }));
    }

    /** A `Component` that is already open receives the new `props`, so a double tap opens one. */
    function openSheet(Component, props = {}) {
      const { sheets } = getState();
      const existing = sheets.find((sheet) => sheet.Component === Component && !sheet.isClosing);
      if (existing) updateSheets((sheet) => sheet === existing, { props });
      else setState({ sheets: [...sheets, { id: nextSheetId++, Component, props }] });
    }

    return {
      sheets: [],
      dialog: null,
      actions: {
        openSheet,
        closeSheet: (Component) =>
          updateSheets((sheet) => sheet.Component === Component, { isClosing: true }),
        showDialog: (dialog) => setState({ dialog }),
      },
      hostActions: {
        startClosingSheet: (id) => updateSheets((sheet) => sheet.id === id, { isClosing: true }),
        removeSheet: (id) =>
          setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet.id !== id) })),
        hideDialog: () => setState({ dialog: null }),
      },
    };
  });
}

export function OverlayProvider({ children }) {
  const [store] = useState(createOverlayStore);
  return <OverlayContext value={store}>{children}</OverlayContext>;
}

/** Returns `{ openSheet, closeSheet, showDialog }`, whose identities never change. */
export function useOverlay() {
  return useStore(use(OverlayContext), (state) => state.actions);
}

/** Returns the sheet stack and the dialog, for the host that renders them. */
export function useOverlayState() {
  return useStore(use(OverlayContext));
}

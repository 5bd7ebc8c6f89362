import { useEffect, useRef } from 'react';

import { DURATIONS } from '../../constants/tokens';
import { useServices } from '../../context/ServicesContext';

/** Returns the ref for a heading, to which the screen reader moves on mount and when `text` changes. */
export function useScreenReaderFocus(text) {
  const { screenReader } = useServices();
  const headingRef = useRef(null);

  useEffect(() => {
    // A view cannot take the focus while it is still transparent or off screen.
    const timeoutId = setTimeout(() => {
      if (headingRef.current) screenReader.moveFocus(headingRef.current);
    }, DURATIONS.slow);
    return () => clearTimeout(timeoutId);
  }, [screenReader, text]);

  return headingRef;
}

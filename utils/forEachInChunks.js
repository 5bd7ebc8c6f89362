import { yieldToEventLoop } from './yieldToEventLoop';

/** Calls `visit` for each item. Between chunks it calls `onProgress(fraction)` and yields. */
export async function forEachInChunks(items, visit, { chunkSize, onProgress }) {
  for (let startIndex = 0; startIndex < items.length; startIndex += chunkSize) {
    if (startIndex > 0) {
      onProgress?.(startIndex / items.length);
      await yieldToEventLoop();
    }
    items.slice(startIndex, startIndex + chunkSize).forEach((item) => visit(item));
  }
}

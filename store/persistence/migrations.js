/**
 * Ordered, pure steps. The step at index `n` receives `(data, documentId)` in format version `n + 1`
 * and returns the data in version `n + 2`. A value is migrated on read and stored on its next write.
 */
export const MIGRATIONS = [];

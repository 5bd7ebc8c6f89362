// An import and its undo stamp `updatedAt` in seconds, not milliseconds. They are then ordered
// among themselves, but always lose to an edit: importing the same file on a second device cannot
// overwrite a set that the lifter corrected or deleted on the first.
const MAX_IMPORT_STAMP = 100_000_000_000;

export function toImportStamp(now) {
  return Math.floor(now / 1000);
}

/** Tells whether the lifter changed or deleted `record`, as opposed to an import or an undo. */
export function isEditedByLifter(record) {
  return record.updatedAt >= MAX_IMPORT_STAMP;
}

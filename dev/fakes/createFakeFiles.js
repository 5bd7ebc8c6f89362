import { assertFileSize } from '../../domain/import/importLimits';
import { CodedError } from '../../utils/CodedError';

/** The document picker, the cache directory and the share sheet, with their failures on demand. */
export function createFakeFiles() {
  const controls = {
    /** `{ name, text, size?, isUnreadable? }` for the picker to return; null cancels it. */
    pickedFile: null,
    /** `{ fileName, text }` or `{ fileName, html, page }` for each file that was shared. */
    sharedFiles: [],
    isDiskFull: false,
    /** A promise that delays reading and creating files until it resolves. */
    delay: null,
  };

  async function pickTextFile({ onPicked }) {
    if (!controls.pickedFile) return null;
    const { name, text, size = text.length, isUnreadable } = controls.pickedFile;
    onPicked(name);
    assertFileSize(size);
    await controls.delay;
    if (isUnreadable) throw new CodedError('unreadableFile', `The encoding of ${name} is unknown.`);
    return { name, text };
  }

  async function createFile(file) {
    await controls.delay;
    if (controls.isDiskFull) throw new Error('ENOSPC (No space left on device)');
    return {
      async share() {
        controls.sharedFiles.push(file);
      },
    };
  }

  return {
    controls,
    pickTextFile,
    createCsvFile: createFile,
    createPdfFile: createFile,
    clearExports() {},
  };
}

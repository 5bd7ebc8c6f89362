import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { assertFileSize } from '../../domain/import/importLimits';
import { CodedError } from '../../utils/CodedError';

// Android providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];
const CSV_SHARE_OPTIONS = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
const PDF_SHARE_OPTIONS = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };

async function readText(file) {
  try {
    return await file.text();
  } catch (cause) {
    // iOS rejects text that is not Unicode, where Android substitutes U+FFFD.
    throw new CodedError('unreadableFile', `Reading ${file.uri} failed: ${cause.message}`, {
      cause,
    });
  }
}

/** Resolves to `{ name, text }`, or to null if the lifter cancels. `onPicked(name)` precedes the read. */
async function pickTextFile({ onPicked }) {
  const { canceled, assets } = await DocumentPicker.getDocumentAsync({ type: CSV_MIME_TYPES });
  if (canceled) return null;

  const [{ name, uri }] = assets;
  const cachedCopy = new File(uri);
  try {
    onPicked(name);
    assertFileSize(cachedCopy.size);
    return { name, text: await readText(cachedCopy) };
  } finally {
    if (cachedCopy.exists) cachedCopy.delete();
  }
}

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/**
 * Removes the files of earlier exports. A file cannot go when its share sheet closes, because on
 * Android the receiving app may not have read it yet.
 */
function clearExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

function prepareExportFile(fileName) {
  clearExports();
  const directory = getExportDirectory();
  directory.create();
  return new File(directory, fileName);
}

function toShareableFile(file, shareOptions) {
  return { share: () => Sharing.shareAsync(file.uri, shareOptions) };
}

/** Resolves to `{ share() }`. */
async function createCsvFile({ fileName, text }) {
  const file = prepareExportFile(fileName);
  file.write(text);
  return toShareableFile(file, CSV_SHARE_OPTIONS);
}

/** Resolves to `{ share() }`. `page` is `{ width, height, margin }` in points. */
async function createPdfFile({ fileName, html, page: { width, height, margin } }) {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await Print.printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  return toShareableFile(file, PDF_SHARE_OPTIONS);
}

export function createFiles() {
  return { pickTextFile, createCsvFile, createPdfFile, clearExports };
}

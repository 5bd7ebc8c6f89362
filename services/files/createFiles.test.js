import * as DocumentPicker from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { MAX_FILE_SIZE_BYTES } from '../../domain/import/importLimits';
import { createFiles } from './createFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createFiles();

function createCachedFile(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

function pickFile(cachedFile) {
  const assets = [{ name: 'strong.csv', uri: cachedFile.uri }];
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return files.pickTextFile({ onPicked() {} });
}

async function shareFile(shareableFile) {
  await shareableFile.share();
  const [uri, { mimeType }] = Sharing.shareAsync.mock.lastCall;
  return { file: new File(uri), mimeType };
}

test('a cancelled picker gives null', async () => {
  DocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickTextFile({ onPicked() {} })).toBeNull();
});

test('a picked file is read, and its cached copy is removed', async () => {
  const cachedFile = createCachedFile('copy.csv', 'a,b');

  expect(await pickFile(cachedFile)).toEqual({ name: 'strong.csv', text: 'a,b' });
  expect(cachedFile.exists).toBe(false);
});

test('a file over the size limit is refused, and its cached copy is removed', async () => {
  const cachedFile = createCachedFile('large.csv', new Uint8Array(MAX_FILE_SIZE_BYTES + 1));

  await expect(pickFile(cachedFile)).rejects.toMatchObject({ code: 'fileTooLarge' });
  expect(cachedFile.exists).toBe(false);
});

test('a CSV file is shared under its name and type', async () => {
  const { file, mimeType } = await shareFile(
    await files.createCsvFile({ fileName: 'log.csv', text: 'a,b' }),
  );

  expect([file.name, mimeType, await file.text()]).toEqual(['log.csv', 'text/csv', 'a,b']);
});

test('a printed PDF is shared under its name and type', async () => {
  Print.printToFileAsync.mockResolvedValue({ uri: createCachedFile('random.pdf', '%PDF').uri });
  const page = { width: 612, height: 792, margin: 40 };
  const { file, mimeType } = await shareFile(
    await files.createPdfFile({ fileName: 'log.pdf', html: '<p>', page }),
  );

  expect([file.name, mimeType, await file.text()]).toEqual(['log.pdf', 'application/pdf', '%PDF']);
});

test('an export removes the file of the previous one', async () => {
  const { file } = await shareFile(await files.createCsvFile({ fileName: 'first.csv', text: 'a' }));
  await files.createCsvFile({ fileName: 'second.csv', text: 'b' });

  expect(file.exists).toBe(false);
});

import { assertFileSize } from '../../domain/import/importLimits';

function chooseFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: '.csv,.tsv,.txt,text/*',
    });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

/** Stands in for services/files with a file input and a download. */
export function createBrowserFiles() {
  let downloadUrl = null;

  function clearExports() {
    if (downloadUrl) URL.revokeObjectURL(downloadUrl);
    downloadUrl = null;
  }

  function createDownload(fileName, content, type) {
    clearExports();
    downloadUrl = URL.createObjectURL(new Blob([content], { type }));
    const link = Object.assign(document.createElement('a'), {
      href: downloadUrl,
      download: fileName,
    });
    return { share: async () => link.click() };
  }

  return {
    async pickTextFile({ onPicked }) {
      const file = await chooseFile();
      if (!file) return null;
      onPicked(file.name);
      assertFileSize(file.size);
      return { name: file.name, text: await file.text() };
    },
    createCsvFile: async ({ fileName, text }) => createDownload(fileName, text, 'text/csv'),
    // A page cannot write a PDF, so this downloads the HTML from which the phone prints one.
    createPdfFile: async ({ fileName, html }) =>
      createDownload(fileName.replace(/\.pdf$/, '.html'), html, 'text/html'),
    clearExports,
  };
}

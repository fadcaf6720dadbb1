import type {Files} from '../../src/types/filesDevice';

/** Saving downloads the file, and picking opens the browser's upload dialog. */
export const browserFiles: Files = {
  async saveJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(
      new Blob([text], {type: 'application/json'}),
    );
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
  },
  pickFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.item(0);
        resolve(
          file ? {byteCount: file.size, readText: () => file.text()} : null,
        );
      };
      input.click();
    }),
};

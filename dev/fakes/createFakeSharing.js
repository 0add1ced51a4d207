export default function createFakeSharing({ files, host }) {
  const sharedFiles = [];

  return {
    async shareFile(uri, { mimeType } = {}) {
      const file = {
        name: files.getFileName(uri),
        mimeType,
        blob: files.readBlob(uri),
      };
      sharedFiles.push(file);
      host.saveFile?.(file);
    },

    getSharedFiles: () => [...sharedFiles],
  };
}

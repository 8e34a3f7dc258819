export function createShareService({ share }, files) {
  // Android can share files only from the cache directory.
  const outputDirectory = `${files.cacheDirectory}/exports`;

  return {
    /** Offers a PNG through the share sheet. Dismissing the sheet is not an error. */
    async sharePng({ fileName, base64 }) {
      const path = `${outputDirectory}/${fileName}`;
      await files.createDirectory(outputDirectory);
      await files.writeBase64(path, base64);
      await share.open({
        url: `file://${encodeURI(path)}`,
        type: 'image/png',
        failOnCancel: false,
      });
    },

    removeExports: () => files.removePath(outputDirectory),
  };
}

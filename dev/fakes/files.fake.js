/** Returns `photoPicker`, `sharing` and the `temporaryFiles` that each pick and share adds to. */
export function createFakeFileServices() {
  const sharedTexts = [];
  let pickResult = {error: 'cancelled'};
  let fileCount = 0;

  return {
    photoPicker: {
      async pickPhoto() {
        fileCount += 1;
        return pickResult;
      },
      controls: {
        setResult(nextPickResult) {
          pickResult = nextPickResult;
        },
      },
    },
    sharing: {
      async shareVCard(text) {
        fileCount += 1;
        sharedTexts.push(text);
      },
      controls: {getShared: () => [...sharedTexts]},
    },
    temporaryFiles: {
      async removeAll() {
        fileCount = 0;
      },
      controls: {getFileCount: () => fileCount},
    },
  };
}

export function createFakeHaptics() {
  const triggeredTypes = [];
  return {
    trigger(type) {
      triggeredTypes.push(type);
    },
    controls: {getTriggered: () => [...triggeredTypes]},
  };
}

export function createFakeLinking() {
  const openedUrls = [];
  let isFailing = false;

  return {
    async openUrl(url) {
      if (isFailing) {
        throw new Error('No installed app handles the URL');
      }
      openedUrls.push(url);
    },
    controls: {
      getOpenedUrls: () => [...openedUrls],
      setFailing(nextIsFailing) {
        isFailing = nextIsFailing;
      },
    },
  };
}

export function createFakeClipboard() {
  let copiedText = null;
  return {
    copyText(text) {
      copiedText = text;
    },
    controls: {getText: () => copiedText},
  };
}

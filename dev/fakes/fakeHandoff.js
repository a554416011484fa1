/** The handoff service. It records `copiedText`, `openedUrls` and `sharedFiles`. */
export function createFakeHandoff({ isDrawingAppInstalled = false, onCopy, onShare } = {}) {
  const handoff = {
    isDrawingAppInstalled,
    copiedText: null,
    openedUrls: [],
    sharedFiles: [],

    async copyText(text) {
      handoff.copiedText = text;
      await onCopy?.(text);
    },

    async openUrl(url) {
      if (!handoff.isDrawingAppInstalled) throw new Error(`No app handles ${url}`);
      handoff.openedUrls.push(url);
    },

    async shareFile(file) {
      handoff.sharedFiles.push(file);
      await onShare?.(file);
    }
  };
  return handoff;
}

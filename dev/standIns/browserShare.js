import { renderElementToPng } from './renderElementToPng';

function downloadBlob(fileName, blob) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** The share service as a browser download. */
export const browserShare = {
  async shareText({ fileName, mimeType, text }) {
    downloadBlob(fileName, new Blob([text], { type: mimeType }));
    return true;
  },
  async shareView({ fileName, view, widthPx, heightPx }) {
    downloadBlob(fileName, await renderElementToPng(view, widthPx, heightPx));
    return true;
  },
};

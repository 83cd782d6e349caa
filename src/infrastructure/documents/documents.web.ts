import type { DocumentOutput } from './document-output';

const FRAME_ID = 'printed-document';

const removeFrame = (): void => document.getElementById(FRAME_ID)?.remove();

export const documents: DocumentOutput = {
  async print(html) {
    removeFrame();
    const frame = Object.assign(document.createElement('iframe'), {
      id: FRAME_ID,
      srcdoc: html,
      tabIndex: -1,
      ariaHidden: 'true',
    });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  async shareCsv(csv, name) {
    const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), {
      href,
      download: `${name}.csv`,
    }).click();
    URL.revokeObjectURL(href);
  },
  removeTemporaryFiles: removeFrame,
};

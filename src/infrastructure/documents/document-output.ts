/** How a document made on the device leaves it. */
export interface DocumentOutput {
  /** Absent in a browser, whose print dialog saves the PDF. */
  sharePdf?: (html: string, fileName: string) => Promise<void>;
  print(html: string): Promise<void>;
  shareCsv(csv: string, fileName: string): Promise<void>;
  removeTemporaryFiles(): void;
}

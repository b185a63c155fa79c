/** A complete HTML page that loads nothing: its fonts and images are data URIs. */
export interface PrintDocument {
  html: string;
  /** In points, 72 to an inch. iOS reads the size and margin here; Android reads `@page`. */
  width: number;
  height: number;
  margin: number;
}

export interface Printing {
  /** Opens the system's print dialog. Dismissing it is not an error. */
  printDocument(document: PrintDocument): Promise<void>;
  /** `title` names the file, without an extension. */
  sharePdf(document: PrintDocument, title: string): Promise<void>;
  /** `@font-face` rules that embed the theme's `fonts.heading` and `fonts.figure`. */
  loadFontCss(): Promise<string>;
}

export interface Printer {
  print(html: string): Promise<void>;
  /** Missing in a browser, whose print dialog saves a PDF itself. */
  saveAsPdf?: (html: string, title: string) => Promise<void>;
}

export type { DocumentSource } from './engine';
export { annotatedPdf, elementsAsPdf } from './exportPdf';
export { prepareFile, warmUpEngine } from './importFile';
export type { ImportQuestions, Insertable, PdfToChooseFrom } from './importFile';
export type { PictureRequest } from './page/render';
export { embeddedPicture, screenPicture, storedPreview, type PagePreview } from './pictures';

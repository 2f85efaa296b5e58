// pdf.js looks for the decoder as it loads.
import './jpegDecoder';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

// Builds the self-contained pages that the app runs in a sandboxed frame or a WebView.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { buildSync } from 'esbuild';

const OUTPUT = 'assets/generated';
const PDFJS = 'node_modules/pdfjs-dist';

/** Whatever a document holds, the page can reach no network. */
const POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  "style-src 'unsafe-inline'",
  'img-src blob: data:',
  'font-src data:',
].join('; ');

function bundle(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    define: { 'import.meta.url': '"about:blank"' },
    // MathJax always imports its default font, which is far larger than the one in use.
    alias: { '@mathjax/mathjax-newcm-font': '@mathjax/mathjax-tex-font' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

const inert = (id: string, text: string) => `<script type="text/plain" id="${id}">${text}</script>`;

const pdfjsFiles = (folder: string) =>
  readdirSync(`${PDFJS}/${folder}`)
    .filter((name) => /\.(bcmap|pfb|ttf|wasm)$|^LICENSE/.test(name))
    .map((name) => inert(name, readFileSync(`${PDFJS}/${folder}/${name}`, 'base64')));

function writePage(name: string, main: string, worker: string, files: string[] = []) {
  const page = [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}"><body>`,
    ...files,
    inert('worker', bundle(worker)),
    `<script>${bundle(main)}</script>`,
  ];
  writeFileSync(`${OUTPUT}/${name}.html`, page.join('\n'));
}

mkdirSync(OUTPUT, { recursive: true });
writePage(
  'documents',
  'src/services/documents/page/main.ts',
  'src/services/documents/page/worker.ts',
  ['cmaps', 'standard_fonts', 'wasm'].flatMap(pdfjsFiles),
);
writePage('maths', 'src/services/maths/page/main.ts', 'src/services/maths/page/worker.ts');

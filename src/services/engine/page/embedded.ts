import { toByteArray } from 'base64-js';

// scripts/buildEngines.ts puts these in the page as inert script elements, named by their ids.

function textOf(name: string): string {
  const text = document.getElementById(name)?.textContent;
  if (!text) throw new Error(`${name} is not built into this page.`);
  return text;
}

export const embeddedFile = (name: string) => toByteArray(textOf(name));

export const startEmbeddedWorker = () =>
  new Worker(URL.createObjectURL(new Blob([textOf('worker')], { type: 'text/javascript' })));

import type { Printer } from './printer';

/** Some browsers return from `print` while they still need the page, so it stays until the next. */
let lastFrame: HTMLIFrameElement | undefined;

/** expo-print would print the app's own window here, so the page gets a frame to itself. */
export const printer: Printer = {
  async print(html) {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, tabIndex: -1 });
    lastFrame?.remove();
    lastFrame = frame;
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.ariaHidden = 'true';
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};

/** The browser's own encoder. One in script leaves many times the text's size in garbage. */
export const base64Of = (bytes: Uint8Array) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([bytes as BlobPart]));
  }).then((address) => address.slice(address.indexOf(',') + 1));

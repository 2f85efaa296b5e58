import type { ByteStore } from './byteStore';

/** Small JSON values in one folder of the device. */
export function recordsIn<Value>(device: ByteStore, folder: string) {
  async function read(name: string): Promise<Value | null> {
    const bytes = await device.read(`${folder}/${name}`);
    return bytes && (JSON.parse(new TextDecoder().decode(bytes)) as Value);
  }
  return {
    read,
    write: (name: string, value: Value) =>
      device.write(`${folder}/${name}`, new TextEncoder().encode(JSON.stringify(value))),
    remove: (name: string) => device.remove(`${folder}/${name}`),
    async all(): Promise<[name: string, value: Value][]> {
      const names = await device.list(folder);
      const values = await Promise.all(names.map(read));
      return names.flatMap((name, index) => (values[index] ? [[name, values[index]]] : []));
    },
  };
}

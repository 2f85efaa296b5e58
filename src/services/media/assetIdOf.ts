import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

const known = new WeakMap<Uint8Array, string>();

export async function assetIdOf(bytes: Uint8Array): Promise<string> {
  const remembered = known.get(bytes);
  if (remembered) return remembered;
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as BufferSource));
  const assetId = Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  known.set(bytes, assetId);
  return assetId;
}

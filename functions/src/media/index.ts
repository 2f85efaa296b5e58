export { attachAssets } from './attachAssets';
export { removeAsset } from './removeAsset';
export { reserveMedia } from './reserveMedia';

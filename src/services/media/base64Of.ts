export { fromByteArray as base64Of } from 'base64-js';

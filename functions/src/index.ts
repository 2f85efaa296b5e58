import './lib/environment';

export * from './accounts';
export * from './billing';
export * from './boards';
export * from './call';
export * from './lessons';
export * from './library';
export * from './media';
export * from './organisation';
export * from './people';
export * from './wrapUp';
export { sweep } from './sweep';

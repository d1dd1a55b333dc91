export * from './library';
export * from './media';
export * from './piece-index';
export * from './pieces';
export * from './stage-records';

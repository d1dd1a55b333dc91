export * from './library';
export * from './library-index';
export * from './media';
export * from './piece-index';
export * from './pieces';
export * from './stage-records';

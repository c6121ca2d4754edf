export * from './files';
export * from './install-status';
export * from './release';
export * from './route';
export * from './stored-entry';

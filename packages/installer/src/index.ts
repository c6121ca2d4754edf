export * from './files';
export * from './http/http-source';
export { stylePath } from './http/staging-paths';
export * from './install-status';
export * from './release';
export * from './route';
export * from './stored-entry';

export * from './settlements';
export * from './sources';

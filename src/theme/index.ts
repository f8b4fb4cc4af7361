export * from './hooks';
export * from './palette';
export * from './tokens';

export * from './fonts';
export * from './tokens';
export * from './typography';

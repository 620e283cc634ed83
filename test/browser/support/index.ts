export { expect } from '@playwright/test';

export * from './app';
export * from './controls';
export * from './fixtures';
export * from './media';

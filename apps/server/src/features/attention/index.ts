export { closeAttention, raiseAttention } from './raise.ts';
export * from './sailed.ts';

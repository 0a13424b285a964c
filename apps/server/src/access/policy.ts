export type { Policy } from './define-policy';

export type { Policy, PolicyContext } from './define-policy';

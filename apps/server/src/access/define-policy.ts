import type { Database } from '../db/schema';
import type { Caller } from '../features/accounts/sign-ins';

export interface PolicyContext {
  db: Database;
  caller: Caller;
}

type Decision<Input, Grant> = (input: Input, context: PolicyContext) => Grant | Promise<Grant>;

/**
 * An access decision: it throws to refuse, and what it returns reaches the handler as `grant`.
 * The router requires one for every signed-in route, and the linter lets only access/ define one.
 */
export class Policy<Input, Grant> {
  constructor(private readonly decide: Decision<Input, Grant>) {}

  async authorize(input: Input, context: PolicyContext): Promise<Grant> {
    return this.decide(input, context);
  }
}

export function definePolicy<Input, Grant>(decide: Decision<Input, Grant>): Policy<Input, Grant> {
  return new Policy(decide);
}

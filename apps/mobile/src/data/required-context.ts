import { createContext, useContext } from 'react';

/** A context with no default, and a hook that throws when `name` has no provider. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }

  return [Context, useValue] as const;
}

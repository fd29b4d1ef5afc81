import type { AppContext } from './app-context';

/** Returns a getter that calls `create` once for each context, at its first use. */
export function createContextSingleton<Value extends object>(
  create: (context: AppContext) => Value,
): (context: AppContext) => Value {
  const valueByContext = new WeakMap<AppContext, Value>();
  return (context) => {
    const value = valueByContext.get(context) ?? create(context);
    valueByContext.set(context, value);
    return value;
  };
}

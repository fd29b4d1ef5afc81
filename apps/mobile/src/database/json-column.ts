/** A TEXT column that holds `Value` as JSON. The optional property exists only for type checking. */
export type JsonText<Value> = string & { readonly parsedValue?: Value };

export function toJsonText<Value>(value: Value): JsonText<Value> {
  return JSON.stringify(value);
}

export function parseJsonText<Value>(text: JsonText<Value>): Value {
  return JSON.parse(text);
}

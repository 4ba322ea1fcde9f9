/** Turns a table of parameters by code into the union of `{ code, ...parameters }`. */
export type Coded<
  ParametersByCode,
  Code extends keyof ParametersByCode = keyof ParametersByCode,
> = {
  [C in Code]: { code: C } & ParametersByCode[C];
}[Code];

/** A sentence for every code: fixed, or made from the code's parameters. */
export type Wording<ParametersByCode> = {
  [C in keyof ParametersByCode]: string | ((parameters: Coded<ParametersByCode, C>) => string);
};

export function applyWording<ParametersByCode, Code extends keyof ParametersByCode>(
  wording: Wording<ParametersByCode>,
  value: Coded<ParametersByCode, Code>,
): string {
  const sentence = wording[value.code];
  return typeof sentence === 'string' ? sentence : sentence(value);
}

/** Returns `values` with each undefined property taken from `fallbacks`. */
export function fillMissing<Values extends object>(
  values: Values,
  fallbacks: Partial<Values> | undefined,
): Values {
  const definedEntries = Object.entries(values).filter(([, value]) => value !== undefined);
  return { ...values, ...fallbacks, ...Object.fromEntries(definedEntries) };
}

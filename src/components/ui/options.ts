export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** Secondary text after `label`, which only `SelectField` displays. */
  detail?: string;
}

export function buildOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<NoInfer<Value>, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

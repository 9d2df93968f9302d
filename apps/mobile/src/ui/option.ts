/** One choice of a chip group, a select or a choice sheet. */
export interface Option<Value extends string> {
  value: Value;
  label: string;
}

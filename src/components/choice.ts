export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects one of `options`. */
export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

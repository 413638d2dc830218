/** A value that a control saves on every change. */
export interface Setting<Value> {
  /** The value being saved, or else the stored one. */
  value: Value;
  isSaving: boolean;
  onChange(value: Value): void;
}

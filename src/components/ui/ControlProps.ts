import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** Binds a field to react-hook-form. `Output` is the type that the form's resolver produces. */
export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

import { useController, useFormContext } from "react-hook-form";

// Binds an input to the field `name` of the enclosing form. Changing the value clears its error.
export function useFormField(name) {
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name });

  function setValue(value) {
    field.onChange(value);
    if (fieldState.error) clearErrors(name);
  }

  return { value: field.value, error: fieldState.error, registerInput: field.ref, setValue };
}

import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { Platform } from "react-native";
import type { EntryForm } from "../hooks/useEntryForm";
import type { FieldSpec } from "../services/formFields";
import { unitOfField } from "../services/formFields";
import { TextField, type TextFieldProps } from "./TextField";

interface Props<Name extends string, Output> extends TextFieldProps {
  form: EntryForm<Name, Output>;
  name: NoInfer<Name>;
}

// A station needs a plus sign and a decimal mark, which no number pad has together.
const STATION_KEYBOARD = Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";

function keyboardFor(field: FieldSpec): TextInputProps {
  if (field.type === "text") return {};
  if (field.type === "station")
    return { keyboardType: STATION_KEYBOARD, autoCorrect: false, selectTextOnFocus: true };
  return {
    keyboardType: field.type === "count" ? "number-pad" : "decimal-pad",
    selectTextOnFocus: true,
  };
}

/** A text field of a form, with the keypad, unit and error that go with it. */
export function FormField<Name extends string, Output>({
  form,
  name,
  ...props
}: Props<Name, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name: name as string });
  const spec = form.fields[name];
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      unit={unitOfField(spec, form.units)}
      {...keyboardFor(spec)}
      {...props}
    />
  );
}

import type { UnitSystem } from "@tackline/rules";
import { useState } from "react";
import {
  useForm,
  useWatch,
  type Control,
  type FieldError,
  type ResolverResult,
} from "react-hook-form";
import type * as z from "zod";
import { issueLabel, TEXT, textOfValue, valueOfText, type FieldSpec } from "../services/formFields";
import { selectUnits } from "../store/settingsSlice";
import { useAppSelector } from "./useStore";

type Texts = Record<string, string>;

/** What is typed in a form, and in which units. */
export interface Typed {
  texts: Texts;
  units: UnitSystem;
}

interface Options<Name extends string, Output> {
  /** The same schema that the server checks with. */
  schema: z.ZodType<Output>;
  fields: Record<Name, FieldSpec>;
  /** Stored values to start from. */
  start?: Partial<Record<NoInfer<Name>, unknown>> | null;
  /** A draft to carry on with. */
  typed?: Partial<Typed>;
}

export interface EntryForm<Name extends string, Output> extends Typed {
  control: Control<Texts, unknown, Output>;
  fields: Record<Name, FieldSpec>;
  /** The values as they stand, in stored units, not yet checked. */
  entries: Record<string, unknown>;
  isChanged: boolean;
  setText(name: Name, text: string): void;
  setError(name: Name, message: string): void;
  /** Shows each field's error, or hands the checked values on. */
  submit(onValid: (values: Output) => unknown): Promise<void>;
}

/** A react-hook-form of typed text whose rules are a schema over stored values. */
export function useEntryForm<Name extends string, Output>({
  schema,
  fields,
  start,
  typed,
}: Options<Name, Output>): EntryForm<Name, Output> {
  // Typed numbers keep their meaning even if Settings changes the units meanwhile.
  const preferredUnits = useAppSelector(selectUnits);
  const [units] = useState(typed?.units ?? preferredUnits);
  const names = Object.keys(fields) as Name[];
  const [startTexts] = useState<Texts>(() =>
    Object.fromEntries(
      names.map((name) => [name, textOfValue(fields[name], start?.[name], units)]),
    ),
  );

  function entryOf(name: Name, text: string = ""): unknown {
    // An untouched field keeps its stored value, which its text may have rounded.
    const untouched = text === startTexts[name] ? start?.[name] : undefined;
    return untouched ?? valueOfText(fields[name], text, units);
  }

  function entriesOf(texts: Partial<Texts>): Record<string, unknown> {
    return Object.fromEntries(names.map((name) => [name, entryOf(name, texts[name])]));
  }

  function resolver(texts: Texts): ResolverResult<Texts, Output> {
    const entries = entriesOf(texts);
    const { data, error } = schema.safeParse(entries);
    if (!error) return { values: data, errors: {} };

    const errors: Record<string, FieldError> = {};
    for (const issue of error.issues) {
      const name = issue.path[0] as Name;
      errors[name] ??= {
        type: issue.code,
        message: issueLabel(issue, fields[name] ?? TEXT, entries[name], units),
      };
    }
    return { values: {}, errors };
  }

  const form = useForm<Texts, unknown, Output>({
    defaultValues: { ...startTexts, ...typed?.texts },
    resolver,
  });
  const texts = useWatch({ control: form.control }) as Texts;
  const { isSubmitted } = form.formState;

  return {
    control: form.control,
    fields,
    units,
    texts,
    entries: entriesOf(texts),
    isChanged: names.some((name) => texts[name] !== startTexts[name]),
    setText: (name: string, text) => form.setValue(name, text, { shouldValidate: isSubmitted }),
    setError: (name: string, message) => form.setError(name, { message }),
    async submit(onValid) {
      await form.handleSubmit((values) => onValid(values))();
    },
  };
}

import type { Mix } from "@tackline/rules";
import * as z from "zod";
import { useRestoredDraft } from "../../hooks/useDraft";
import { useEntryForm, type EntryForm, type Typed } from "../../hooks/useEntryForm";
import { useMixes } from "../../hooks/useMixes";
import { PERCENT, TEXT, type FieldSpec } from "../../services/formFields";
import { completeTest, type TestValues } from "../../services/testEntries";

const SHARED_FIELDS = { mixChoice: TEXT, area: TEXT, lot: TEXT, lift: TEXT, specMinPct: PERCENT };

type SharedName = keyof typeof SHARED_FIELDS;

interface Options<Name extends string, Output> {
  projectId: string;
  schema: z.ZodType<Output>;
  fields: Record<Name, FieldSpec>;
  start: TestValues;
}

export interface TestForm<Name extends string, Output> extends EntryForm<
  Name | SharedName,
  Output
> {
  /** The test as it would be saved. */
  test: TestValues;
  mixes: Mix[];
  isLoading: boolean;
  /** False on a project that keeps no mixes, whose forms ask only for the numbers. */
  usesMixes: boolean;
}

/** The form of a reading or a core, whose limits can come from a mix. */
export function useTestForm<Name extends keyof TestValues, Output>({
  projectId,
  schema,
  fields,
  start,
}: Options<Name, Output>): TestForm<Name, Output> {
  const loaded = useMixes(projectId);
  const mixes = loaded ?? [];
  const form = useEntryForm<Name | SharedName, Output>({
    schema: z.preprocess((entries: TestValues) => completeTest(entries, start, mixes), schema),
    fields: { ...fields, ...SHARED_FIELDS },
    start,
    typed: useRestoredDraft<Typed>(),
  });
  return {
    ...form,
    test: completeTest(form.entries, start, mixes),
    mixes,
    isLoading: loaded === undefined,
    usesMixes:
      mixes.length > 0 || Boolean(start.mixId || start.lot || start.kind) || start.area === "joint",
  };
}

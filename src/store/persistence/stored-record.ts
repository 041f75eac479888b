import { z } from 'zod';
import { create } from 'zustand';

import { usePrioritizedValue } from '../screen-priority';

interface RecordDefinition<Value> {
  /** Names the record in storage and in backups. It never changes once released. */
  name: string;
  /** Names the record to the user. */
  label: string;
  schema: z.ZodType<Value>;
  defaultValue: NoInfer<Value>;
  /** `migrations[n]` converts a value of version `n + 1` to version `n + 2`. */
  migrations?: readonly ((value: unknown) => unknown)[];
  /** True for state that belongs to this phone, which a backup omits. */
  isDeviceState?: boolean;
  /** Counts the entries of a list, for the preview of a backup. */
  countEntries?(value: NoInfer<Value>): number;
}

const envelopeSchema = z.object({ version: z.int().positive(), value: z.unknown() });

export type Envelope = z.infer<typeof envelopeSchema>;

export type DecodeResult<Value> =
  { status: 'valid'; value: Value } | { status: 'unreadable' | 'newer_version' };

/** One versioned, validated value that is kept in memory and saved on each change. */
export interface StoredRecord<Value> extends RecordDefinition<Value> {
  storageKey: string;
  useValue(): Value;
  useSelector<Selection>(select: (value: Value) => Selection): Selection;
  getValue(): Value;
  setValue(value: Value): void;
  updateValue(getNextValue: (value: Value) => Value): void;
  subscribe(listener: () => void): () => void;
  /** Throws when `value` does not match the schema. */
  encode(value: Value): Envelope;
  /** With `isStrict`, a field that the schema would drop makes the envelope unreadable. */
  decode(envelope: unknown, options?: { isStrict: boolean }): DecodeResult<Value>;
}

function hasDroppedField(input: unknown, output: unknown): boolean {
  if (typeof input !== 'object' || input === null) return false;
  const outputFields: Record<string, unknown> = Object(output);
  return Object.entries(input).some(
    ([key, value]) => !(key in outputFields) || hasDroppedField(value, outputFields[key]),
  );
}

export function createStoredRecord<Value>(definition: RecordDefinition<Value>): StoredRecord<Value> {
  const { name, schema, defaultValue, migrations = [] } = definition;
  const currentVersion = migrations.length + 1;
  const useStore = create<{ value: Value }>(() => ({ value: defaultValue }));

  return {
    ...definition,
    storageKey: `gradestep:${name}`,
    useValue: () => usePrioritizedValue(useStore((state) => state.value)),
    useSelector: (select) => usePrioritizedValue(useStore((state) => select(state.value))),
    getValue: () => useStore.getState().value,
    setValue: (value) => useStore.setState({ value }),
    updateValue: (getNextValue) => useStore.setState((state) => ({ value: getNextValue(state.value) })),
    subscribe: (listener) =>
      useStore.subscribe((state, previousState) => {
        if (state.value !== previousState.value) listener();
      }),
    encode: (value) => ({ version: currentVersion, value: schema.parse(value) }),
    decode(envelope, options) {
      try {
        const { version, value } = envelopeSchema.parse(envelope);
        if (version > currentVersion) return { status: 'newer_version' };
        const migratedValue = migrations
          .slice(version - 1)
          .reduce((result, migrate) => migrate(result), value);
        const parsedValue = schema.parse(migratedValue);
        if (options?.isStrict && hasDroppedField(migratedValue, parsedValue)) return { status: 'unreadable' };
        return { status: 'valid', value: parsedValue };
      } catch {
        return { status: 'unreadable' };
      }
    },
  };
}

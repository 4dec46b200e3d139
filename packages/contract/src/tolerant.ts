import type { z } from 'zod';

type Schema = z.core.$ZodTypes & z.ZodType;
type Fields = Record<string, unknown>;
/** Hears of each row that is left out of a list. */
export type OnUnreadable = (row: unknown) => void;

/**
 * Reads what a newer server wrote. An unknown field is ignored, a limit that has moved is not held against it, an
 * unknown kind stays as its text, and a row that still can't be read is left out of its list. Throws if that isn't enough.
 */
export function readTolerantly<Value>(schema: z.ZodType<Value>, value: unknown, onUnreadable?: OnUnreadable): Value {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const { def } = (schema as Schema)._zod;
  const read = (part: z.core.$ZodType, given: unknown): unknown => readTolerantly(part as Schema, given, onUnreadable);

  if ('innerType' in def) return read(def.innerType, value) as Value;
  if (def.type === 'pipe') return read(def.in, value) as Value;
  if (typeof value === (def.type === 'enum' ? 'string' : def.type) && def.type !== 'object') return value as Value;
  if (def.type === 'array' && Array.isArray(value)) {
    return value.flatMap((item) => {
      try {
        return [read(def.element, item)];
      } catch (cause) {
        // Where position gives the meaning, as with stops or a deck's cells, a gap would shift the rest.
        if (!isRow(def.element)) throw cause;
        onUnreadable?.(item);
        return [];
      }
    }) as Value;
  }
  if (typeof value !== 'object' || value === null) throw error;
  const fields = value as Fields;
  if (def.type === 'object') return mapFields(def.shape, (part, name) => read(part, fields[name])) as Value;
  if (def.type === 'record') return mapFields(fields, (given) => read(def.valueType, given)) as Value;
  if (def.type !== 'union') throw error;

  const kindField = 'discriminator' in def ? String(def.discriminator) : null;
  if (kindField !== null) {
    const kind = fields[kindField];
    const option = def.options.find((each) => each._zod.propValues?.[kindField]?.has(kind as string));
    if (!option && typeof kind !== 'string') throw error;
    return (option ? read(option, value) : { [kindField]: kind }) as Value;
  }
  for (const option of def.options) {
    try {
      return read(option, value) as Value;
    } catch {
      // The next shape may fit.
    }
  }
  throw error;
}

function isRow(schema: z.core.$ZodType): boolean {
  const { def } = (schema as Schema)._zod;
  return def.type === 'object' && 'id' in def.shape;
}

function mapFields<Field>(fields: Record<string, Field>, map: (field: Field, name: string) => unknown): Fields {
  const entries = Object.entries(fields).map(([name, field]) => [name, map(field, name)]);
  return Object.fromEntries(entries.filter(([, mapped]) => mapped !== undefined));
}

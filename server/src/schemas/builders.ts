import { Type, type Static, type TSchema, type TSchemaOptions, type TUnsafe } from 'typebox';

// Schema builders are capitalized nouns, as TypeBox's own are.

export function StringEnum<const Value extends string>(
  values: readonly Value[],
  options: TSchemaOptions = {},
): TUnsafe<Value> {
  return Type.Unsafe<Value>({ type: 'string', enum: values, ...options });
}

/** Uses a type array for scalars, because the serializer runs a validator for each `anyOf`. */
export function Nullable<Schema extends TSchema>(schema: Schema): TUnsafe<Static<Schema> | null> {
  const isScalar = Type.IsString(schema) || Type.IsInteger(schema) || Type.IsNumber(schema);
  return Type.Unsafe<Static<Schema> | null>(
    isScalar ? { ...schema, type: [schema.type, 'null'] } : { anyOf: [{ type: 'null' }, schema] },
  );
}

export function ListOf<Item extends TSchema>(
  item: Item,
): Type.TObject<{ items: Type.TArray<Item> }> {
  return Type.Object({ items: Type.Array(item) });
}

type ArabicPluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ArabicKey<Key> = Key extends `${infer Name}_${'one' | 'other'}`
  ? `${Name}_${ArabicPluralForm}`
  : Key;

/** The keys of an English dictionary, with all six Arabic forms for each plural. */
export type ArabicDictionary<English> = {
  [Key in keyof English as ArabicKey<Key>]: English[Key] extends string
    ? string
    : ArabicDictionary<English[Key]>;
};

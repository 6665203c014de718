type RussianPluralKey<Key> = Key extends `${infer Base}_other`
  ? `${Base}_few` | `${Base}_many`
  : never;

/** The keys of an English namespace, plus the `_few` and `_many` forms of each plural. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
} & Record<RussianPluralKey<keyof Source>, string>;

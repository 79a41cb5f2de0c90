/** The keys of an English namespace with any text, so a missing or extra key fails type checking. */
export type Translation<Namespace> = {
  [Key in keyof Namespace]: Namespace[Key] extends string ? string : Translation<Namespace[Key]>;
};

import type { en } from './en';

/** The keys of `Source`, with any string in place of each English one. */
type Translated<Source> = Source extends string
  ? string
  : Source extends readonly (infer Item)[]
    ? Translated<Item>[]
    : { [Key in keyof Source]: Translated<Source[Key]> };

/** All text in one language. It may add variants of a key, such as `_self` and `_many`. */
export type Translation = Translated<typeof en>;

type TextTree = { [key: string]: string | TextTree };

/** Japanese has no singular form, so it omits the keys that end in `_one`. */
type JapaneseText<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : JapaneseText<English[Key]>;
};

/** Makes the type checker require the same keys in both languages. */
export function defineText<const English extends TextTree>(text: {
  en: English;
  ja: NoInfer<JapaneseText<English>>;
}): typeof text {
  return text;
}

export interface OptionText {
  label: string;
  description: string;
  /** For an option that is not a toggle, keyed by value. */
  values?: Record<string, string>;
}

/** Everything that the app says about one game, in one language. */
export interface GameText {
  name: string;
  /** One sentence for the game page. */
  tagline: string;
  rules: { title: string; body: string }[];
  appHandles: string[];
  leftToYou: string[];
  tips: string[];
  /** Keyed by the values of the `matchLength` option. */
  matchLengths: Record<string, string>;
  /** Keyed by option id, for every option but `matchLength`. */
  options: Record<string, OptionText>;
  /** Keyed by preset id. */
  presets: Record<string, string>;
  /** Keyed by `Message.code`. These take precedence over the messages that all games share. */
  messages: Record<string, string>;
}

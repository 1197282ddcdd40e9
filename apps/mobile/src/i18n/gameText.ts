export interface OptionText {
  label: string;
  description: string;
  /** For an option that is not a toggle, keyed by value. */
  values?: Record<string, string>;
}

/**
 * Paragraphs in display order. A key of the form `optionId=value`, or `trump=variable`, `trump=fixed`
 * or `trump=none`, applies only under that rule. A placeholder names one of the game's thresholds.
 */
export type RuleParagraphs = Record<string, string>;

/** Everything that the app says about one game, in one language. */
export interface GameText {
  name: string;
  /** One sentence for the game page. */
  tagline: string;
  rules: { title: string; body: string }[];
  /**
   * The rules of a custom game built on this one. They name nothing that the editor can change.
   * `scoring` is left out where a win condition replaces it.
   */
  customRules: { play: RuleParagraphs; scoring: RuleParagraphs };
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

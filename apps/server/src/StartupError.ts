/** A start-up failure that the operator can fix. Its message is one line that says what to set. */
export class StartupError extends Error {}

/** A missing prerequisite. `message` is one line that says how to supply it. */
export class SetupError extends Error {}

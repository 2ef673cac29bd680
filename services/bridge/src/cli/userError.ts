/** A problem that the computer's owner can fix. `message` says how, and is shown without a stack. */
export class UserError extends Error {}

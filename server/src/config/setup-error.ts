/** Something that the operator can put right. The command prints its message, with no stack. */
export class SetupError extends Error {
  override name = 'SetupError';
}

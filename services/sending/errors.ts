export class NotInRoom extends Error {
  override readonly name = 'NotInRoom';
}

/** The message edits, answers or reacts to one that was not sent. */
export class TargetNotSent extends Error {
  override readonly name = 'TargetNotSent';
}

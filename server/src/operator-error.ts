/** A fault that the person running the command can mend. It is printed as one line. */
export class OperatorError extends Error {}

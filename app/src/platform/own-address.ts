/** The base address of the server that delivered this client. The phone app has none. */
export const ownAddress = (): string | undefined => undefined;

/** A phone has no address bar. */
export const forgetLinkCode = (): void => undefined;

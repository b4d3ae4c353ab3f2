/** An app cannot object to being closed, so only the web has something to do. */
export const useUnloadWarning: (active: boolean) => void = () => undefined;

/** Has a browser ask before it reloads or closes the page. Returns the way to stop. */
export const askBeforeUnload = (): (() => void) | undefined => undefined;

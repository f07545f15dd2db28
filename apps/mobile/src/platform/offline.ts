/** An installed phone app is already whole, and its store brings the updates. */
export function keepOffline(): void {}

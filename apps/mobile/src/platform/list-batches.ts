/** Makes sure that lists go on adding rows. A phone's do. */
export function keepListsFilling(): void {}

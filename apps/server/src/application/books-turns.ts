/** Runs work on one key in the order asked, and work on different keys at once. */
export class Turns {
    private readonly lastInLine = new Map<string, Promise<unknown>>();

    async take<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
        const turn = this.lastInLine.get(key)?.then(work, work) ?? work();
        this.lastInLine.set(key, turn);
        try {
            return await turn;
        } finally {
            if (this.lastInLine.get(key) === turn) this.lastInLine.delete(key);
        }
    }
}

/** Runs tasks one after another, in the order asked. A task that fails does not stop the next. */
export class Turns {
    private last: Promise<unknown> = Promise.resolve();

    take<Value>(task: () => Promise<Value>): Promise<Value> {
        const result = this.last.then(task);
        this.last = result.catch(() => undefined);
        return result;
    }
}

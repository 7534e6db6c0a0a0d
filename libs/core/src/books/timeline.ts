import type { IsoDate, Paise } from "@shg/types";
import { countUpTo } from "./sorted";

/** Opening figures are posted on this day, which sorts before every real one. */
export const OPENING_DAY: IsoDate = "0000-00-00";

/** One balance through time. Questions are answered backwards from the total, so recent days cost the least. */
export class Timeline {
    total: Paise;

    constructor(
        private readonly days: IsoDate[] = [],
        private readonly nets: Paise[] = []
    ) {
        this.total = this.sumOfNets(0, nets.length);
    }

    /** The days in order, and by how much the balance moved on each. */
    changes(): [days: IsoDate[], nets: Paise[]] {
        return [[...this.days], [...this.nets]];
    }

    add(date: IsoDate, amount: Paise): void {
        this.total += amount;
        const position = countUpTo(this.days, date);
        if (position > 0 && this.days[position - 1] === date) {
            this.nets[position - 1] = (this.nets[position - 1] ?? 0) + amount;
        } else if (position === this.days.length) {
            this.days.push(date);
            this.nets.push(amount);
        } else {
            this.days.splice(position, 0, date);
            this.nets.splice(position, 0, amount);
        }
    }

    private sumOfNets(start: number, end: number): Paise {
        let sum = 0;
        for (let position = start; position < end; position++) sum += this.nets[position] ?? 0;
        return sum;
    }

    atEndOf(date: IsoDate): Paise {
        return this.total - this.sumOfNets(countUpTo(this.days, date), this.days.length);
    }

    /** The change over the days after `after`, up to and including `upTo`. */
    changeBetween(after: IsoDate, upTo: IsoDate): Paise {
        return this.sumOfNets(countUpTo(this.days, after), countUpTo(this.days, upTo));
    }

    /** The lowest end-of-day balance from the date on, and the first day on which it stood. */
    lowestFrom(date: IsoDate): { date: IsoDate; balance: Paise } {
        let balance = this.atEndOf(date);
        let lowest = { date, balance };
        for (let position = countUpTo(this.days, date); position < this.days.length; position++) {
            balance += this.nets[position] ?? 0;
            if (balance < lowest.balance) lowest = { date: this.days[position] ?? date, balance };
        }
        return lowest;
    }
}

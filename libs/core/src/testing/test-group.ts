import type { Command, CommandBody, CommandName, ErrorBody, Id, IsoDate } from "@shg/types";
import { v4 as uuid } from "uuid";
import { Books } from "../books/books";
import type { Actor, CommandContext } from "../commands/draft";
import { judge, type Verdict } from "../commands/judge";
import { summaryOf } from "../group/summary";
import { standingOf } from "../loans/standing";
import { commandOf } from "./command-of";

export const rupees = (amount: number) => Math.round(amount * 100);

type Params = Record<string, string>;

/** A group driven by commands, as an officer would drive it. Move `today` to play through time. */
export class TestGroup {
    readonly books = new Books();
    readonly id = uuid();
    actor: Actor = { uid: "treasurer", phone: "+919000000001" };
    today: IsoDate;
    private writes = 0;

    constructor(fields: Partial<CommandBody<"createGroup">> = {}, today = "2026-11-20") {
        this.today = today;
        this.run("createGroup", {
            name: "सावित्री बचत गट",
            creatorName: "Treasurer",
            formationDate: "2026-01-01",
            monthlySaving: rupees(100),
            penaltyAmount: rupees(10),
            meetingDay: 10,
            openingCash: rupees(1000),
            ...fields,
        });
    }

    get context(): CommandContext {
        const now = new Date(Date.parse(`${this.today}T04:30:00Z`) + this.writes).toISOString();
        return { actor: this.actor, today: this.today, now };
    }

    get summary() {
        return summaryOf(this.books, this.today);
    }

    command<Name extends CommandName>(name: Name, body: CommandBody<Name>, params: Params = {}): Command {
        return commandOf(uuid(), name, this.id, body, params);
    }

    /** Judges the command, and keeps its records if it passes. */
    submit(command: Command): Verdict {
        this.writes++;
        const verdict = judge(this.books, command, this.context);
        if (verdict.ok) this.books.apply(verdict.records);
        return verdict;
    }

    run<Name extends CommandName>(name: Name, body: CommandBody<Name>, params?: Params): Id {
        const verdict = this.submit(this.command(name, body, params));
        if (!verdict.ok) throw new Error(`${name} was refused: ${JSON.stringify(verdict.error)}`);
        return verdict.resultId;
    }

    refusal<Name extends CommandName>(name: Name, body: CommandBody<Name>, params?: Params): ErrorBody {
        const verdict = this.submit(this.command(name, body, params));
        if (verdict.ok) throw new Error(`${name} was accepted`);
        return verdict.error;
    }

    addMember(fields: Partial<CommandBody<"addMember">> = {}): Id {
        const name = `Member ${this.books.members.size}`;
        return this.run("addMember", { name, joinDate: this.books.group.formationDate, ...fields });
    }

    /** Adds another officer, and gives the actor to switch to. */
    addOfficer(name = "Secretary"): Actor {
        const phone = `+91900000${String(1000 + this.books.members.size)}`;
        this.addMember({ name, phone, role: "officer", saves: false });
        return { uid: name, phone };
    }

    save(memberId: Id, amount: number, month: string, date = this.today): Id {
        return this.run("addContribution", { memberId, type: "saving", month, amount, date, mode: "cash" });
    }

    deposit(amount: number, date = this.today, to = "cash"): Id {
        return this.run("addTransaction", { kind: "deposit", from: "external", to, amount, date });
    }

    lend(memberId: Id, terms: Partial<CommandBody<"addLoan">> = {}): Id {
        const defaults = { principal: rupees(1200), annualRatePct: 12, instalments: 3, startDate: this.today };
        return this.run("addLoan", { direction: "issued", memberId, mode: "cash", ...defaults, ...terms });
    }

    repay(loanId: Id, amount: number, date = this.today, closeEarly = false): Id {
        return this.run("addRepayment", { amount, date, mode: "cash", closeEarly }, { id: loanId });
    }

    void(id: Id): Id {
        return this.run("voidEntry", { reason: "Entered by mistake" }, { id });
    }

    standing(loanId: Id) {
        return standingOf(this.books, this.books.find("loan", loanId)!, this.today);
    }
}

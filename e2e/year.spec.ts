import { checkScreen, expect, newPhone, shown, test, text } from "./support";
import { expectGroupHome, expectStatements } from "./year/closing";
import * as paper from "./year/figures";
import { collect, payBankInstalment, recordMeeting } from "./year/meeting-day";
import { expectPassbook, leaveInDebt, setPhone } from "./year/members";
import * as money from "./year/money";
import { createGroup, moveIn } from "./year/moving-in";
import { bothEnterTheMeeting } from "./year/no-signal";
import { anita, asha, GROUP, kamal, lata, meena, nanda, rekha, secretary, shobha, usha, vimal } from "./year/people";
import { back, expectFigures, inRupees, t, tap } from "./year/screen";

test("a six-year-old group moves in, runs a year and closes its books", async ({ phones }) => {
    test.setTimeout(600_000);
    expect(paper.totalAssets, "the figures on paper balance").toBe(paper.totalFunds);
    const numbers = { secretary: newPhone(), usha: newPhone(), ushaNew: newPhone() };
    const on = (date: string, jobs: () => Promise<void>) => test.step(date, () => phones.travelTo(date).then(jobs));
    async function openAs(phone: string) {
        const other = await phones.signIn(phone, "mr");
        await tap(other, GROUP);
        return other;
    }

    await phones.travelTo("2026-04-05");
    const page = await phones.signIn(newPhone(), "mr");
    await test.step("moving in", async () => {
        await createGroup(page);
        await moveIn(page);
        await setPhone(page, secretary, numbers.secretary, "secretary");
        await setPhone(page, usha, numbers.usha);
    });

    await on("2026-04-10", () => collect(page, { pays: [{ name: meena, amount: 300 }] }));
    await on("2026-05-10", async () => {
        await collect(page, { absent: [shobha], pays: [{ name: nanda, amount: 60 }] });
        await recordMeeting(page, { absent: shobha, item: "बँकेचे कर्ज", decision: "एक लाख कर्ज मागायचे" });
        await money.enterMoney(page, { move: "moneyIn", amount: "15,000", category: "grant", inBank: true });
    });
    await on("2026-06-10", async () => {
        await collect(page, {
            pays: [
                { name: nanda, amount: 140, penalty: "waived" },
                { name: shobha, amount: 200, penalty: "received" },
            ],
        });
        await money.borrowAndLendOn(page, "1,00,000", { [usha]: "60,000", [vimal]: "40,000" });
        await money.enterMoney(page, { move: "cashToBank", amount: "15,000" });
    });
    await on("2026-07-10", async () => {
        await collect(page);
        await payBankInstalment(page);
        await money.startDairy(page, [usha, kamal]);
        await money.enterForDairy(page, "expense", "8,000");
        await money.enterMoney(page, { move: "moneyOut", amount: "1500", category: "stationery" });
    });
    await on("2026-08-10", async () => {
        await collect(page, { repays: { [lata]: 2000 } });
        await payBankInstalment(page);
        const oldPhone = await openAs(numbers.usha);
        await expect(shown(oldPhone, "my-position")).toBeVisible();
        await setPhone(page, usha, numbers.ushaNew);
        await expect(text(oldPhone, t("auth.groups.empty"))).toBeVisible();
        await oldPhone.close();
    });
    await on("2026-09-10", async () => {
        await collect(page);
        await payBankInstalment(page);
        await money.raiseSaving(page, 200);
        await money.enterForDairy(page, "income", "4,500");
        await money.enterMoney(
            page,
            { move: "moneyIn", amount: "612", category: "bankInterest" },
            { move: "moneyOut", amount: "118", category: "bankCharge" }
        );
    });
    await on("2026-10-10", async () => {
        await money.closeEarly(page, asha, paper.ashaClosesFor);
        await collect(page);
        await payBankInstalment(page);
        await money.correctAmount(page, "1500", "150", "एक शून्य जास्त पडले");
        await money.enterMoney(page, { move: "cashToBank", amount: "50,000" });
    });
    await on("2026-11-10", async () => {
        const secondPhone = await openAs(numbers.secretary);
        await bothEnterTheMeeting(page, secondPhone);
        await secondPhone.close();
        await payBankInstalment(page);
    });
    await on("2026-12-10", async () => {
        await leaveInDebt(page, rekha, paper.writtenOff);
        await collect(page);
        await payBankInstalment(page);
    });
    await on("2027-01-10", async () => {
        await collect(page, { pays: [{ name: kamal, amount: 700 }] });
        await payBankInstalment(page);
        await money.enterForDairy(page, "income", "7,200");
    });
    await on("2027-02-10", async () => {
        await collect(page);
        await payBankInstalment(page);
        await money.enterMoney(page, { move: "cashToBank", amount: "60,000" });
    });
    await on("2027-03-10", async () => {
        await collect(page);
        await payBankInstalment(page);
    });
    await on("2027-03-31", async () => {
        await money.enterMoney(page, { move: "moneyIn", amount: "845", category: "bankInterest" });
        await money.shareProfit(page, paper.shared);
        await expectGroupHome(page);
        await expectStatements(page);
        for (const name of [anita, asha, lata, meena, nanda]) await expectPassbook(page, name, paper.saved.most, 0);
        await expectPassbook(page, kamal, paper.saved.kamal, 0);
    });

    await test.step("a member's three questions, each within two taps", async () => {
        const hers = await openAs(numbers.ushaNew);
        const position = shown(hers, "my-position");
        await expect(position).toContainText(t("members.mine.saved") + inRupees(paper.saved.most));
        await expect(position).toContainText(t("members.mine.owed") + inRupees(paper.ushaOwes));
        await expectGroupHome(hers);
        await checkScreen(hers, "year-member-home");

        await position.click();
        await expectFigures(hers, { "member-saved": paper.saved.most, "member-owes": paper.ushaOwes });
        await tap(hers, t("members.profile.leftOfLoan", { amount: "₹60,000" }));
        await expectFigures(hers, { outstanding: paper.ushaOwes, "next-due": 3000 + 660 });
        await back(hers);
        await back(hers);

        await shown(hers, "loans-outstanding").click();
        await expect(shown(hers, "loan-row")).toContainText([vimal, usha]);
        await back(hers);
        await shown(hers, "bank-balance").click();
        await expectFigures(hers, { "account-cash": paper.closing.cash });
    });
});

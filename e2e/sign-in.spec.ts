import { translatorFor } from "@shg/translations";
import { button, checkScreen, expect, field, newPhone, t, test, text } from "./support";

test("check 1: a new user signs in, and is in no group yet", async ({ phones, server }) => {
    const phone = newPhone();
    const page = await phones.open();
    await checkScreen(page, "sign-in");
    await field(page, t("auth.phone")).fill(` 0${phone.slice(3, 8)} ${phone.slice(8)}`);
    await button(page, t("auth.sendCode")).click();
    await expect(field(page, t("auth.code"))).toBeFocused();

    const code = server.sms.codeFor(phone);
    await field(page, t("auth.code")).fill(code === "111111" ? "222222" : "111111");
    await expect(text(page, t("errors.code.code_incorrect"))).toBeVisible();
    await checkScreen(page, "sign-in-wrong-code");

    await field(page, t("auth.code")).fill(code.replace(/\d/g, (digit) => "०१२३४५६७८९".charAt(Number(digit))));
    await expect(text(page, t("auth.groups.empty"))).toBeVisible();
    await expect(button(page, t("auth.groups.create"))).toBeVisible();
    await checkScreen(page, "group-picker-empty");
});

test("a bad number, no signal, a failed gateway and too many resends each say so", async ({ phones, server }) => {
    const page = await phones.open();
    await field(page, t("auth.phone")).fill("12345");
    await button(page, t("auth.sendCode")).click();
    await expect(field(page, t("auth.phone"))).toHaveAttribute("aria-invalid", "true");

    await field(page, t("auth.phone")).fill(newPhone());
    await page.context().setOffline(true);
    await button(page, t("auth.sendCode")).click();
    await expect(text(page, t("errors.code.unreachable"))).toBeVisible();
    await checkScreen(page, "sign-in-unreachable");

    await page.context().setOffline(false);
    server.sms.isDown = true;
    await button(page, t("common.retry")).click();
    await expect(text(page, t("errors.code.sms_failed"))).toBeVisible();

    server.sms.isDown = false;
    await field(page, t("auth.phone")).fill(newPhone());
    await button(page, t("common.retry")).click();
    await field(page, t("auth.code")).waitFor();
    for (const status of [200, 200, 200, 429]) {
        await expect(button(page, t("auth.resend"))).toHaveAttribute("aria-busy", "false");
        const [response] = await Promise.all([
            page.waitForResponse("**/auth/otp/request"),
            button(page, t("auth.resend")).click(),
        ]);
        expect(response.status()).toBe(status);
    }
    await expect(text(page, new RegExp(t("errors.detail.waitSeconds", { seconds: "(60|5\\d)" })))).toBeVisible();
    await expect(button(page, t("auth.resend"))).toBeDisabled();
    await checkScreen(page, "sign-in-wait");

    await page.clock.setSystemTime(Date.now() + 61_000);
    await expect(button(page, t("auth.resend"))).toBeEnabled();
});

test("the language starts as the phone's, is kept on her record, and signing out leaves nothing", async ({
    phones,
}) => {
    const [marathi, hindi] = [await translatorFor("mr"), await translatorFor("hi")];
    const phone = newPhone();
    const page = await phones.signIn(phone, "mr");
    await button(page, marathi("settings.title")).click();
    await checkScreen(page, "settings");

    const kept = page.waitForResponse("**/me");
    await page.getByRole("radio", { name: "हिन्दी" }).click();
    expect(await (await kept).json()).toMatchObject({ language: "hi" });
    await expect(page.locator("html")).toHaveAttribute("lang", "hi");

    await button(page, hindi("settings.signOut")).click();
    await checkScreen(page, "sign-out");
    await button(page.getByRole("dialog"), hindi("settings.signOut")).click();
    await expect(field(page, hindi("auth.phone"))).toHaveValue("");
    await page.reload();
    await expect(field(page, hindi("auth.phone"))).toHaveValue("");
});

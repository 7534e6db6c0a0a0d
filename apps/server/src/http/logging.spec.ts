import { expect, it } from "vitest";
import { startMockGateway } from "../sms/testing/mock-gateway";
import { configuredApp } from "../testing/configured-app";

const phone = "+919876543210";

it("lets her retry through a gateway's outage, and logs its cause but no secret", async () => {
    let status = 503;
    const gateway = await startMockGateway((response) => response.writeHead(status).end(phone));
    const { app, log } = await configuredApp({ SHG_SMS_URL: `http://${gateway.host}/?to={to}&key=gateway-password` });
    const post = (url: string, body: object) => app.inject({ method: "POST", url, body });

    for (let tries = 0; tries < 6; tries++) {
        const failed = await post("/auth/otp/request", { phone });
        expect([failed.statusCode, failed.json().code]).toEqual([502, "sms_failed"]);
    }
    status = 200;
    await post("/auth/otp/request", { phone, language: "hi" });
    const [code, firstWord] = JSON.parse(gateway.requests.at(-1)!.body).text.split(" ");
    expect(firstWord).toBe("आपका");
    const { token } = (await post("/auth/otp/verify", { phone, code })).json();
    const me = await app.inject({ url: `/me?phone=${phone}`, headers: { authorization: `Bearer ${token}` } });
    expect(me.statusCode).toBe(200);
    app.log.error({ err: Object.assign(new Error(`Key (phone)=(${phone}) exists`), { detail: phone }) }, "A failure");

    const logged = log.map((line) => JSON.stringify({ ...JSON.parse(line), pid: 0, responseTime: 0 })).join("\n");
    expect(logged).toContain("The SMS gateway answered 503");
    expect(logged).toContain("******3210");
    expect(logged).not.toMatch(new RegExp(`9876543210|${token}|\\b${code}\\b|gateway-password`));
});

it("tells the operator once that the SMS budget is spent", async () => {
    const gateway = await startMockGateway();
    const { app, log } = await configuredApp({ SHG_SMS_URL: `http://${gateway.host}/`, SHG_SMS_DAILY_BUDGET: "1" });
    for (let tries = 0; tries < 3; tries++)
        await app.inject({ method: "POST", url: "/auth/otp/request", body: { phone } });
    expect(gateway.requests).toHaveLength(1);
    expect(log.filter((line) => line.includes("SHG_SMS_DAILY_BUDGET"))).toHaveLength(1);
});

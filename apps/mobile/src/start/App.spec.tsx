import { FakeApi } from "@shg/fake-api";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "./App";

jest.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "en" }] }));

const patiently = { timeout: 30_000 };
const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }, patiently));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, patiently), text);

it("boots on a phone, asks for its server, signs in, and remembers that with no network", async () => {
    const api = new FakeApi();
    const fetch = jest.spyOn(globalThis, "fetch").mockImplementation(api.fetch);
    const first = render(<App />);

    await type("Mobile number", "98765 43210");
    await press("Send code");
    expect(await screen.findByText("That is not a server's address.", {}, patiently)).toBeOnTheScreen();
    await type("Server address", " SHG.example.org/ ");
    await press("Try again");
    await screen.findByLabelText("6-digit code", {}, patiently);
    expect(fetch.mock.calls[0][0]).toBe("https://shg.example.org/auth/otp/request");

    await type("6-digit code", api.accounts.codeSentTo("+919876543210"));
    expect(await screen.findByText("You are not in any group yet", {}, patiently)).toBeOnTheScreen();

    first.unmount();
    api.faultFor = () => ({ is: "droppedRequest" });
    render(<App />);
    await press("Settings");
    expect(await screen.findByText("98765 43210", {}, patiently)).toBeOnTheScreen();
});

import { parsePeriod } from "@shg/core";
import { TestGroup } from "@shg/core/testing";
import { documentOf } from "@shg/reports";
import { act, renderHook } from "@testing-library/react-native";
import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import JSZip from "jszip";
import { showErrorToast } from "../../components/toast";
import { i18n } from "../../i18n";
import { useExport } from "./use-export";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("../../components/toast");

function written(name: string, text: string) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    return file;
}

function report() {
    const group = new TestGroup({ name: "Sita & Gita" });
    group.save(group.addMember(), 10_000, "2026-11");
    return documentOf(
        group.books,
        { subject: "savings", period: parsePeriod("2026-11") },
        { t: i18n.t, language: "en", today: group.today }
    );
}

const sharedFile = () => new File(shareAsync.mock.lastCall[0]);

const tapPdfAndWait = ({ result }, ms: number) =>
    act(() => {
        void result.current.exportAs("pdf", report);
        return jest.advanceTimersByTimeAsync(ms);
    });

beforeEach(() => {
    jest.clearAllMocks();
    jest.spyOn(Asset, "fromModule").mockReturnValue({
        downloadAsync: async () => ({ localUri: written("font.ttf", "font").uri }),
    });
    printToFileAsync.mockImplementation(async () => ({ uri: written("printed.pdf", "%PDF").uri }));
});
afterEach(() => jest.useRealTimers());

it("prints an A4 page with its fonts inlined and shares it under the report's name, again and again", async () => {
    const { result } = renderHook(useExport);
    await act(() => result.current.exportAs("pdf", report));
    await act(() => result.current.exportAs("pdf", report));

    const { html, ...page } = printToFileAsync.mock.lastCall[0];
    expect(page).toMatchObject({ width: 595, height: 842, textZoom: 100 });
    expect(html.match(/src: url\(data:font\/ttf;base64,Zm9udA==\)/g)).toHaveLength(2);
    expect(html).toContain("₹100.00");
    expect(shareAsync).toHaveBeenCalledTimes(2);
    expect(shareAsync.mock.lastCall[1].mimeType).toBe("application/pdf");
    expect([sharedFile().name, await sharedFile().text()]).toEqual(["Sita-Gita-Savings-report-2026-11.pdf", "%PDF"]);
});

it("writes a workbook and shares it", async () => {
    const { result } = renderHook(useExport);
    await act(() => result.current.exportAs("excel", report));
    expect(shareAsync.mock.lastCall[1].mimeType).toContain("spreadsheetml.sheet");
    const zip = await JSZip.loadAsync(await sharedFile().base64(), { base64: true });
    expect(await zip.file("xl/worksheets/sheet1.xml").async("string")).toContain("<v>100</v>");
});

it("makes one file for a double tap, and is free again once the share sheet closes", async () => {
    const { result } = renderHook(useExport);
    await act(() => Promise.all([result.current.exportAs("pdf", report), result.current.exportAs("excel", report)]));
    expect(shareAsync).toHaveBeenCalledTimes(1);
    expect(result.current.busyFormat).toBeUndefined();
    expect(showErrorToast).not.toHaveBeenCalled();
});

it("ignores a second tap just after a quick export, but not a tap on another screen", async () => {
    jest.useFakeTimers();
    const [first, second] = [renderHook(useExport), renderHook(useExport)];
    for (const [screen, files] of [
        [first, 1],
        [first, 1],
        [second, 2],
    ]) {
        await tapPdfAndWait(screen, 100);
        expect(shareAsync).toHaveBeenCalledTimes(files);
    }
    await act(() => jest.advanceTimersByTimeAsync(1000));
});

it("shows a slow export as busy on a screen that opens meanwhile", async () => {
    jest.useFakeTimers();
    shareAsync.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));
    const first = renderHook(useExport);
    await tapPdfAndWait(first, 1000);
    first.unmount();

    const { result } = renderHook(useExport);
    await act(() => result.current.exportAs("pdf", report));
    expect([result.current.busyFormat, shareAsync.mock.calls.length]).toEqual(["pdf", 1]);
    await act(() => jest.advanceTimersByTimeAsync(5000));
    expect(result.current.busyFormat).toBeUndefined();
});

it.each([
    ["printing hangs", () => printToFileAsync.mockReturnValueOnce(new Promise(() => {}))],
    ["printing fails", () => printToFileAsync.mockRejectedValueOnce(new Error("No web view"))],
    ["sharing fails", () => shareAsync.mockRejectedValueOnce(new Error("Another share is open"))],
])("offers a retry that works when %s", async (_, breakIt) => {
    jest.useFakeTimers();
    breakIt();
    const { result } = renderHook(useExport);
    await act(() => Promise.all([result.current.exportAs("pdf", report), jest.advanceTimersByTimeAsync(61_000)]));
    expect(result.current.busyFormat).toBeUndefined();

    const [message, retry] = showErrorToast.mock.lastCall;
    shareAsync.mockClear();
    await act(() => Promise.all([retry.onPress(), jest.advanceTimersByTimeAsync(1000)]));
    expect([message, shareAsync.mock.calls.length]).toEqual([i18n.t("reports.failed"), 1]);
});

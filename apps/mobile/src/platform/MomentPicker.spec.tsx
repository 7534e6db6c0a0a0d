import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { MomentPicker } from "./MomentPicker";

jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));

function tapPicker(props) {
    const onChange = jest.fn();
    render(
        <MomentPicker label="When" onChange={onChange} {...props}>
            <Text>When</Text>
        </MomentPicker>
    );
    fireEvent.press(screen.getByText("When"));
    return onChange;
}

it.each([
    ["date", "2026-03-05", new Date(2026, 2, 5, 12), new Date(2026, 0, 1, 0, 5), "2026-01-01"],
    ["date", "2026-03-05", new Date(2026, 2, 5, 12), new Date(2025, 11, 31, 23, 55), "2025-12-31"],
    ["time", "09:30", new Date(2000, 0, 1, 9, 30), new Date(2026, 0, 1, 16, 5), "16:05"],
])("Android's %s picker keeps to the phone's own clock", (mode, value, shown, picked, expected) => {
    const onChange = tapPicker({ mode, value });
    const [options] = DateTimePickerAndroid.open.mock.lastCall;
    expect(options).toMatchObject({ mode, value: shown });
    options.onValueChange({}, picked);
    expect(onChange).toHaveBeenCalledWith(expected);
});

it("shows a wheel under the field on iOS", () => {
    const replaced = jest.replaceProperty(Platform, "OS", "ios");
    const onChange = tapPicker({ mode: "date", value: "2026-03-05", max: "2026-03-31" });
    const wheel = screen.UNSAFE_getByType("DateTimePicker");
    expect(wheel.props.maximumDate).toEqual(new Date(2026, 2, 31, 12));
    fireEvent(wheel, "valueChange", {}, new Date(2026, 2, 9));
    expect(onChange).toHaveBeenCalledWith("2026-03-09");
    replaced.restore();
});

it.each([
    ["an empty field whose range has ended", { value: "", max: "2020-03-31" }, "2020-03-31"],
    ["a date before the range", { value: "2026-01-01", min: "2026-03-05", max: "2026-03-31" }, "2026-03-05"],
    ["a clock that is behind the books", { value: "2010-01-01", min: "2026-03-05", max: "2010-01-01" }, "2026-03-05"],
])("iOS's wheel and the field agree on %s", (_, props, expected) => {
    const replaced = jest.replaceProperty(Platform, "OS", "ios");
    const onChange = tapPicker({ mode: "date", ...props });
    const { value, maximumDate } = screen.UNSAFE_getByType("DateTimePicker").props;
    expect(onChange.mock.calls).toEqual([[expected]]);
    expect(value).toEqual(new Date(`${expected}T12:00`));
    expect(maximumDate >= value).toBe(true);
    replaced.restore();
});

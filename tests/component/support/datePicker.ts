// Stands in for the Android dialog's native modules, which the library asks for as soon as it is imported.
const mockDialog = { open: jest.fn(), dismiss: jest.fn() };
const mockModule = () => ({ __esModule: true, default: mockDialog });
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => mockModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => mockModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => mockModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => mockModule());

/** What the user picks the next time that the Android dialog opens. */
export function willPickOnAndroid(date) {
  mockDialog.open.mockResolvedValueOnce({ action: 'dateSetAction', timestamp: date.getTime(), utcOffset: 0 });
}

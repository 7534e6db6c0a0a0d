export * from "./account-name";
export * from "./dates";
export * from "./error-text";
export * from "./translator";

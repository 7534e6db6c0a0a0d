export * from "./account-name";
export * from "./dates";
export * from "./describe-entry";
export * from "./error-text";
export * from "./translator";

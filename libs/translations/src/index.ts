export * from "./account-name";
export * from "./dates";
export * from "./describe-change";
export * from "./describe-entry";
export * from "./describe-set-offs";
export * from "./error-text";
export * from "./figure-name";
export * from "./translator";

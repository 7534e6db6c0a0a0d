// Loaded together on the web, so that what they share stays out of the first load.
export { FixItem } from "./FixItem";
export { Outbox } from "./Outbox";
export { StrandedRecords } from "./StrandedRecords";

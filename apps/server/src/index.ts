export { type Config, loadConfig } from "./config/config";
export { openDatabase, type Store, type StoreLocation } from "./database/open";
export { type AppDependencies, buildApp } from "./http/app";

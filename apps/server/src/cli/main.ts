#!/usr/bin/env node
import { keepHeapSmall } from "./heap";

if (process.argv[2] === "serve") keepHeapSmall();
// Only now: loading the libraries would grow the heap first, and by more on some starts than on others.
await import("./program");

// react-native-web throws and catches errors as it loads. With the bundle's top level on the stack, tracing one can make
// the browser parse the whole bundle again.
queueMicrotask(() => require("./main.ts"));

export { expect } from "@playwright/test";
export { ApiUser, newPhone } from "./api-user";
export { checkScreen } from "./check-screen";
export { button, chooseFromMenu, chooseMember, field, goBack, t, text } from "./controls";
export { test } from "./fixtures";
export { goOffline, goOnline } from "./phones";
export { rupees, type SeededGroup } from "./seed";

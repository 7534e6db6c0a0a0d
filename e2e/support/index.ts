export { expect } from "@playwright/test";
export { ApiUser, newPhone } from "./api-user";
export { checkScreen } from "./check-screen";
export {
    button,
    chooseFromMenu,
    chooseMember,
    field,
    goBack,
    openSection,
    save,
    type Section,
    shown,
    t,
    text,
} from "./controls";
export { test } from "./fixtures";
export { goOffline, goOnline } from "./phones";
export { rupees, type SeededGroup } from "./seed";

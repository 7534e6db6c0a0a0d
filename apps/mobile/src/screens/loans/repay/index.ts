export { InterestForm } from "./InterestForm";
export { RepaymentForm } from "./RepaymentForm";
export { SetOffForm } from "./SetOffForm";
export { WriteOffForm } from "./WriteOffForm";

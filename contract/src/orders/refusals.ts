import { refusalRule } from "../refusalRule";

export const ordersRefusals = {
  online_payment_off: refusalRule(409, "This studio sells passes at the desk only."),
  pass_not_sold_online: refusalRule(409, "Ask the studio for this pass.", "typeId"),
  order_being_checked: refusalRule(409, "Another payment for this order is still being checked."),
};

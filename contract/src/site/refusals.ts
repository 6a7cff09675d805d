import { refusalRule } from "../refusalRule";

export const siteRefusals = {
  cross_site_post: refusalRule(403, "This form was sent from another website, so nothing was done."),
  form_failed: refusalRule(503, "Something went wrong on our side. Try again."),
};

import { refusalRule } from "../refusalRule";

export const servicesRefusals = {
  service_archived: refusalRule(409, "This service is archived. Restore it first.", "serviceId"),
};

/** The columns of the template and of the client export, which therefore imports back. */
export const listTitles = ["Name", "Phone", "E-mail", "Note", "Pass", "Visits left", "Expires", "Debt"];
export const cardNumberTitle = "Card number";
export const unlimitedVisits = "Unlimited";

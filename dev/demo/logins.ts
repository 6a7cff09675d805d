/** Sample people of the demo studios. Each has a seat in all three. */
export const demoLogins = {
  manager: { name: "Mara Lindqvist", email: "manager@example.com" },
  trainer: { name: "Tomas Novak", email: "trainer@example.com" },
  client: { name: "Clara Brandt", email: "client@example.com" },
};

export const dayParts = [
  { title: "Morning", from: "00:00", to: "12:00" },
  { title: "Afternoon", from: "12:00", to: "17:00" },
  { title: "Evening", from: "17:00", to: "24:00" },
];

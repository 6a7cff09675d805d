import type { StudioPlan } from "./StudioPlan";

export const sampleNames = [
  "Anna Richter",
  "Ben Okafor",
  "Žofie Černá",
  "David Haas",
  "Elif Demir",
  "Felix Brauer",
  "Greta Sommer",
  "Hannah Vogel",
  "Ines Castaño",
  "Jonas Keller",
  "Алёна Королёва",
  "Lena Fuchs",
  "Mateo Rossi",
  "Nora Winter",
  "Oskar Lang",
  "Priya Nair",
  "Rosa Albrecht",
  "Sami Haddad",
];

const yoga: StudioPlan = {
  studio: { name: "Lotus Yoga", slug: "lotus-yoga", field: "sport" },
  website: {
    tagline: "Small classes, early and late, in a bright courtyard room.",
    about:
      "We keep our groups small, so that everyone is seen. Mats, blocks and tea are here: bring only yourself.",
    address: "Musterstraße 12, 10115 Berlin",
    hours: "Monday to Friday 7:00–21:00\nWeekends 9:00–13:00",
  },
  colleagues: ["Ida Berg"],
  rate: { rateType: "session", rate: 3500 },
  services: [
    {
      name: "Vinyasa flow",
      description: "A steady, warming flow for every level.",
      durationMin: 60,
      capacity: 12,
      price: 1600,
      weekly: [
        { weekdays: [1, 3, 5], time: "18:00", by: 1 },
        { weekdays: [6, 7], time: "10:00", by: 1 },
      ],
    },
    {
      name: "Morning hatha",
      description: "Wake up slowly and leave clear-headed.",
      durationMin: 45,
      capacity: 10,
      price: 1200,
      weekly: [{ weekdays: [1, 2, 4, 5], time: "08:00", by: 0 }],
    },
    {
      name: "Pilates",
      description: "Strength from the centre, on the mat.",
      durationMin: 55,
      capacity: 6,
      price: 1800,
      weekly: [{ weekdays: [2, 4], time: "18:30", by: 2 }],
    },
    {
      name: "Yin",
      description: "Long, quiet holds to end the day.",
      durationMin: 75,
      capacity: 10,
      price: 1600,
      weekly: [{ weekdays: [3, 7], time: "19:30", by: 2 }],
    },
  ],
  passTypes: [
    { name: "10 classes", visits: 10, validDays: 90, price: 13000 },
    { name: "Unlimited month", visits: null, validDays: 30, price: 9900 },
  ],
  groupSize: 6,
  children: [],
  reviews: [
    "Calm, precise teaching. My back has not felt this good in years.",
    "Friendly from the first minute, and never crowded.",
    "Lovely class. The room was a little cold at the start.",
  ],
  chat: { question: "Do I need to bring my own mat?", answer: "No need, we have plenty. See you soon!" },
  enquiry: "I have never done yoga. Which class should I start with?",
};

const oneToOne = { kind: "appointment", capacity: 1, cleanupMin: 15 } as const;

const salon: StudioPlan = {
  studio: { name: "Atelier Glow", slug: "atelier-glow", field: "beauty" },
  website: {
    tagline: "Hair, nails and skin, without the rush.",
    about:
      "Three chairs and three masters. We leave time between visits, so that yours starts when it should.",
    address: "Beispielweg 4, 10435 Berlin",
    hours: "Monday to Saturday 10:00–19:00",
  },
  colleagues: ["Yara Mansour"],
  rate: { rateType: "percent", rate: 40 },
  services: [
    {
      ...oneToOne,
      name: "Cut and style",
      description: "Wash, cut and blow-dry.",
      durationMin: 60,
      price: 5500,
    },
    { ...oneToOne, name: "Manicure", description: "Shape, care and colour.", durationMin: 45, price: 3200 },
    {
      ...oneToOne,
      name: "Facial",
      description: "Cleansing, massage and a mask.",
      durationMin: 75,
      price: 7000,
    },
  ],
  passTypes: [{ name: "5 visits", visits: 5, validDays: 180, price: 24000 }],
  groupSize: 0,
  children: [],
  reviews: [
    "They listened, and I left with exactly the cut I meant.",
    "On time, spotless and very relaxed.",
    "Very good, though I had to wait a week for a slot.",
  ],
  chat: {
    question: "Could you fit in a fringe trim with my next visit?",
    answer: "Of course, it takes five minutes.",
  },
  enquiry: "Do you do wedding hair? It would be three of us, in June.",
};

const school: StudioPlan = {
  studio: { name: "Little Owls School", slug: "little-owls", field: "education" },
  website: {
    tagline: "Afternoon lessons for curious children from 6 to 12.",
    about:
      "English, drawing and chess in groups of up to eight. Parents are welcome to watch the first lesson.",
    address: "Probeallee 27, 12043 Berlin",
    hours: "Monday to Friday 15:00–19:00\nSaturday 10:00–13:00",
  },
  colleagues: ["Emil Sandor"],
  rate: { rateType: "hour", rate: 2800 },
  services: [
    {
      name: "English",
      description: "Songs, stories and a lot of talking.",
      durationMin: 45,
      capacity: 8,
      price: 1400,
      weekly: [{ weekdays: [2, 4], time: "16:00", by: 1 }],
    },
    {
      name: "Drawing",
      description: "Pencil, ink and watercolour.",
      durationMin: 90,
      capacity: 8,
      price: 1900,
      weekly: [
        { weekdays: [3], time: "16:00", by: 0 },
        { weekdays: [6], time: "10:30", by: 0 },
      ],
    },
    {
      name: "Chess",
      description: "From the first move to the first tournament.",
      durationMin: 60,
      capacity: 8,
      price: 1500,
      weekly: [{ weekdays: [1, 5], time: "17:00", by: 2 }],
    },
  ],
  passTypes: [{ name: "8 lessons", visits: 8, validDays: 60, price: 10400 }],
  groupSize: 5,
  children: ["Mila Brandt", "Theo Brandt"],
  reviews: [
    "The only lesson of the week that nobody has to be talked into.",
    "Patient teachers and a real plan behind the games.",
    "Great lessons. A later group would suit us even better.",
  ],
  chat: {
    question: "Can the twins' grandmother collect them this week?",
    answer: "Yes, thank you for telling us. We have made a note.",
  },
  enquiry: "My daughter is five and a half. Is she too young for drawing?",
};

export const plans = [yoga, salon, school];

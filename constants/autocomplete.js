// Offered after the project's own history.
export const COMMON_TRADES = [
  "Roofers",
  "Labourers",
  "Apprentices",
  "Sheet metal",
  "Foreman",
  "Crane operator",
  "Safety monitor",
  "Fire watch",
  "Carpenters",
  "Service technicians",
  "Kettle operator",
  "HVAC",
  "Plumbers",
  "Electricians",
];

export const COMMON_MATERIALS = [
  { name: "Membrane", unit: "rolls" },
  { name: "Polyiso", unit: "boards" },
  { name: "Cover board", unit: "boards" },
  { name: "Adhesive", unit: "pails" },
  { name: "Screws and plates", unit: "boxes" },
  { name: "Sealant", unit: "tubes" },
  { name: "Flashing membrane", unit: "rolls" },
  { name: "Edge metal", unit: "ft" },
  { name: "Termination bar", unit: "ft" },
  { name: "Primer", unit: "gal" },
  { name: "Pipe boots", unit: "each" },
];

export const WEATHER_CONDITIONS = [
  { summary: "Sunny", icon: "sunny-outline", precip: false },
  { summary: "Cloudy", icon: "cloud-outline", precip: false },
  { summary: "Rain", icon: "rainy-outline", precip: true },
  { summary: "Snow", icon: "snow-outline", precip: true },
  { summary: "Windy", icon: "flag-outline", precip: false },
  { summary: "Storm", icon: "thunderstorm-outline", precip: true },
];

export const TAKEOFF_LABELS = {
  area: [
    "Main field",
    "Tear-off",
    "Membrane",
    "Insulation",
    "Cover board",
    "Canopy",
    "Tapered insulation",
    "Deck replacement",
  ],
  length: [
    "Coping",
    "Edge metal",
    "Wall flashing",
    "Gutter",
    "Termination bar",
    "Curb flashing",
    "Counterflashing",
    "Expansion joint",
    "Walkway",
  ],
  count: ["Pipe boots", "Drains", "Curbs", "Scuppers", "Pitch pans", "Skylights", "Hatches"],
};

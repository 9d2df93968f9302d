const light = {
  page: "#f7f5f2",
  card: "#fffdfa",
  well: "#efece6",
  hairline: "#e4dfd5",
  outline: "#8a8478",
  ink: "#2a2826",
  muted: "#5e5a52",
  scrim: "#1b1a2073",
  shadow: "#2a28261f",
  neutral: "#5e5a52",
  neutralTint: "#efece6",
  blue: "#2a62b4",
  blueTint: "#e4eefd",
  green: "#26703c",
  greenTint: "#e3f2e7",
  amber: "#9b4900",
  amberTint: "#f6ecdd",
  red: "#b0373b",
  redTint: "#f9e8e6",
  violet: "#6848b0",
  violetTint: "#ece6f7",
};

export type Colors = typeof light;

const dark: Colors = {
  page: "#1b1a20",
  card: "#26242e",
  well: "#161519",
  hairline: "#34323e",
  outline: "#7a7d92",
  ink: "#eceef5",
  muted: "#aeb2c2",
  scrim: "#000000a6",
  shadow: "#00000066",
  neutral: "#aeb2c2",
  neutralTint: "#34323e",
  blue: "#8ec5ff",
  blueTint: "#2b3650",
  green: "#73c491",
  greenTint: "#283a33",
  amber: "#e9a664",
  amberTint: "#42352e",
  red: "#ec9794",
  redTint: "#452f36",
  violet: "#b7a9ec",
  violetTint: "#37324f",
};

export const palettes = { light, dark };

/** A meaning with a text colour and a tint: current, done, needs you, refused, events, none. */
export type Tone = "blue" | "green" | "amber" | "red" | "violet" | "neutral";

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, tile: 12, card: 18, pill: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  control: 52,
  tile: 36,
  column: 800,
  wideColumn: 1120,
  table: 1440,
  /** From this window width, screens may take two columns. */
  wideWindow: 900,
} as const;

/** A browser draws in the stand-ins until the font has come. A phone takes one name only. */
function family(name: string, standIns: string): string {
  return process.env.EXPO_OS === "web" ? `${name}, ${standIns}` : name;
}

export const fonts = {
  serif: family("DMSerifDisplay_400Regular", "Georgia, serif"),
  mono: family("DMMono_400Regular", "monospace"),
  monoMedium: family("DMMono_500Medium", "monospace"),
} as const;

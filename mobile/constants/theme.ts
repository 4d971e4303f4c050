export const palette = {
  page: "#f2f2f2",
  surface: "#ffffff",
  ink: "#1a1a1a",
  muted: "#4d4d4d",
  outline: "#767676",
  rule: "#d4d4d4",
  action: "#1d5486",
  pass: "#0b5d1e",
  fail: "#a31515",
  waiting: "#ffb020",
  poi: "#6f4500",
  photo: "#00575c",
  gauge: "#1d5486",
  core: "#5b2a86",
  cluster: "#333333",
  unloadedMap: "#c8cccd",
} as const;

export type Colour = keyof typeof palette;

export const typeScale = { small: 14, body: 16, title: 20, display: 30 } as const;

export const corners = { control: 5, card: 8, dialog: 15 } as const;

export const space = { tight: 4, small: 8, medium: 12, large: 16, loose: 24 } as const;

/** The least height and width of a control, for a gloved finger. */
export const TOUCH_SIZE = 56;

/** Forms and lists keep to this on a tablet. */
export const COLUMN_WIDTH = 600;

export const SHADOW = "0 1px 4px rgba(0, 0, 0, 0.3)";

/** A map pin with a road's centre line cut out of it, in a box of 100 by 100. Fill it even-odd. */
export const MARK_PATH =
  "M50 2a36 36 0 0 0-36 36c0 24 22 44 36 60c14-16 36-36 36-60a36 36 0 0 0-36-36z" +
  "M45.5 15h9v15h-9z M45.5 38h9v15h-9z M45.5 61h9v15h-9z";

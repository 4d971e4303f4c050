import Big from "big.js";

export interface Spread {
  mean: number;
  /** The sample standard deviation, which one value does not have. */
  deviation: number | null;
}

/** The mean is taken in decimal, so that equal values deviate by exactly 0. */
export function spreadOf(values: number[]): Spread {
  const total = values.reduce((sum, value) => sum.plus(value), Big(0));
  const mean = total.div(values.length).toNumber();
  const squares = values.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return { mean, deviation: values.length > 1 ? Math.sqrt(squares / (values.length - 1)) : null };
}

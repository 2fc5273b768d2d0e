/** Every typed number has at most two decimals, so its hundredths are a safe integer. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Adds amounts without the drift of binary fractions: 0.1 + 0.2 is 0.3. */
export function sumExactly(...values: number[]): number {
  return values.reduce((total, value) => total + toHundredths(value), 0) / 100;
}

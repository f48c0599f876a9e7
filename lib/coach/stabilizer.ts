const REQUIRED_REPEAT_COUNT = 3;

/** Returns a function that echoes its first value, and then changes only to a value given three times in a row. */
export function createStabilizer<Value extends string>(): (value: Value) => Value {
  let stableValue: Value | undefined;
  let previousValue: Value | undefined;
  let repeatCount = 0;
  return (value) => {
    repeatCount = value === previousValue ? repeatCount + 1 : 1;
    previousValue = value;
    if (stableValue === undefined || repeatCount >= REQUIRED_REPEAT_COUNT) stableValue = value;
    return stableValue;
  };
}

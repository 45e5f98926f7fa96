/** A button that a part draws for its caller. */
export interface Action {
  label: string;
  onPress: () => void;
}

/** One of the answers that a picker offers. */
export interface Option<T> {
  value: T;
  label: string;
}

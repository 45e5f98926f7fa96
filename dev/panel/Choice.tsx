import { SegmentedControl } from '@plimsoll/mobile/src/ui';
import { useStore, type StoreApi } from 'zustand';

interface ChoiceProps<T extends string> {
  label: string;
  store: StoreApi<T>;
  values: readonly T[];
}

/** Sets one of a stand-in's handles. */
export function Choice<T extends string>({ label, store, values }: ChoiceProps<T>) {
  return (
    <SegmentedControl
      label={label}
      options={values.map((value) => ({ value, label: value }))}
      value={useStore(store)}
      onChange={(value) => store.setState(value, true)}
    />
  );
}

/** Calls are not reference-counted, so exactly one module may use this service. */
export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

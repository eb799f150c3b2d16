export function useLeaveWarning(_active: boolean): void {
  // A phone app is left only through navigation, which asks by itself.
}

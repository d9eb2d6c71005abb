export function DeviceAlerts(): null {
  return null;
}

/** Runs `work`, which must not be async, as if the phone were in another time zone. */
export function inZone(zone, work) {
  const home = process.env.TZ;
  process.env.TZ = zone;
  try {
    return work();
  } finally {
    process.env.TZ = home;
  }
}

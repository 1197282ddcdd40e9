/** Unlike the wall clock, this does not count the time given to other processes. */
export function getCpuTimeMs(): number {
  const { user, system } = process.cpuUsage();
  return (user + system) / 1000;
}

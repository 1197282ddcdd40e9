export const gameNight = {} as const;

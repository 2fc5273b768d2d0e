export const durations = { step: 260, needle: 430 } as const;

export const pressedOpacity = 0.7;

// Arabic texts and error messages of the `schedule` subject.

export const scheduleStrings = {} as const;

export const scheduleErrors = {} as const;

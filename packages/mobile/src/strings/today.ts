// Arabic texts and error messages of the `today` subject.

export const todayStrings = {} as const;

export const todayErrors = {} as const;

// Arabic texts and error messages of the `home` subject.

export const homeStrings = {} as const;

export const homeErrors = {} as const;

// Arabic texts and error messages of the `account` subject.

export const accountStrings = {} as const;

export const accountErrors = {} as const;

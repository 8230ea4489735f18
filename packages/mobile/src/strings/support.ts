// Arabic texts and error messages of the `support` subject.

export const supportStrings = {} as const;

export const supportErrors = {} as const;

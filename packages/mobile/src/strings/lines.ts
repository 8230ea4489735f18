// Arabic texts and error messages of the `lines` subject.

export const linesStrings = {} as const;

export const linesErrors = {} as const;

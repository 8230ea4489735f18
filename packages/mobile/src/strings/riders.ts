// Arabic texts and error messages of the `riders` subject.

export const ridersStrings = {} as const;

export const ridersErrors = {} as const;

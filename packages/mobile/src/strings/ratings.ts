// Arabic texts and error messages of the `ratings` subject.

export const ratingsStrings = {} as const;

export const ratingsErrors = {} as const;

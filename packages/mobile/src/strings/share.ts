// Arabic texts and error messages of the `share` subject.

export const shareStrings = {} as const;

export const shareErrors = {} as const;

// Arabic texts and error messages of the `auth` subject.

export const authStrings = {} as const;

export const authErrors = {} as const;

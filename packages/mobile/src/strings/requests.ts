// Arabic texts and error messages of the `requests` subject.

export const requestsStrings = {} as const;

export const requestsErrors = {} as const;

// Arabic texts and error messages of the `payments` subject.

export const paymentsStrings = {} as const;

export const paymentsErrors = {} as const;

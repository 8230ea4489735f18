// Arabic texts and error messages of the `subscription` subject.

export const subscriptionStrings = {} as const;

export const subscriptionErrors = {} as const;

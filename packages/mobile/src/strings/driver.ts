// Arabic texts and error messages of the `driver` subject.

export const driverStrings = {} as const;

export const driverErrors = {} as const;
